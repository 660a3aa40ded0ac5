import {keptPurchasesOf, timingChecks} from '../../builds';
import {
  causesOf,
  draftEdgesOf,
  inTimeOrder,
  scareOf,
  tellsWholeGame,
  type Cause,
  type DraftCause,
} from '../../causes';
import {LANING_ENDS_SEC} from '../../game/mechanics';
import {gameKindOf} from '../../match/gameKind';
import {hasAbandon, isWalkover} from '../../match/sides';
import {memoisedLast} from '../../memo';
import {maxBy} from '../../numbers';
import {curveOf} from '../../study/curve';
import {outlookAt} from '../../study/outlook';
import type {PlayerView, ReplayView} from '../../study/playerView';
import {type MatchFacts} from '../../study/playerView';
import {ownPartOf, type OwnPart} from './ownPart';

/** Why the game went as it did, for one player. */
export type Explanation =
  | {kind: 'walkover' | 'unscored' | 'unexplained'}
  // Somebody left while the losers still had a chance. `chance` is that of the player's team.
  | {kind: 'abandon'; chance: number | null}
  | Chain;

export interface Chain {
  kind: 'chain';
  /** In time order. In a win, one of them can be the other team's: what nearly lost it. */
  causes: Cause[];
  /** The item that the rich hero had soonest, against its usual time. */
  earlyItem: EarlyItem | null;
  ownPart: OwnPart;
  /** The team's lowest chance after laning, in a win that had no scare. */
  lowestChance: number | null;
  /** The team's highest chance, in a loss that it had nearly won. */
  peak: {timeSec: number; p: number} | null;
  turningPoint: {fromSec: number; toSec: number} | null;
}

export interface EarlyItem {
  player: number;
  item: string;
  boughtSec: number;
  usualSec: number;
}

/** Of what won a game. The scare and the player's part need room too. */
const CAUSES_OF_A_WIN = 3;
const MIN_THIRD_WEIGHT = 12;
const EARLY_ITEM_SEC = 150;
/** An item bought longer before a lead does not explain it. */
const STILL_NEW_SEC = 1200;
const NEARLY_WON = 0.85;

export function explanationOf(
  view: PlayerView,
  mistakeTimes: readonly number[],
): Explanation {
  const {match, facts, side} = view;
  if (isWalkover(match)) {
    return {kind: 'walkover'};
  }
  if (match.winner === null) {
    return {kind: 'unscored'};
  }
  const chain = causesOf(facts);
  if (chain.length === 0) {
    return hasAbandon(match)
      ? {kind: 'abandon', chance: view.replay && chanceAtAbandon(view)}
      : {kind: 'unexplained'};
  }
  const won = match.winner === side;
  const scare = won ? scareOf(facts) : null;
  const causes = won
    ? inTimeOrder([
        ...(scare ? [scare] : []),
        ...chain
          // The other team's wasted lead is their story.
          .filter(({kind}) => kind !== 'unused_lead')
          .toSorted((a, b) => b.weight - a.weight)
          .slice(0, CAUSES_OF_A_WIN - Number(scare !== null))
          .filter(({weight}, index) => index < 2 || weight >= MIN_THIRD_WEIGHT),
      ])
    : chain;
  const whole = view.replay && tellsWholeGame(facts) ? view : null;
  return {
    kind: 'chain',
    causes,
    earlyItem: causes.some(
      cause => cause.kind === 'rich_hero' && cause.side === match.winner,
    )
      ? earlyItemOf(facts)
      : null,
    ownPart: ownPartOf(causes, view, mistakeTimes),
    lowestChance: whole && won && !scare ? lowestChanceOf(whole) : null,
    peak: whole && !won ? peakOf(whole) : null,
    turningPoint:
      whole &&
      stretchOf(
        causes.filter(cause => cause.side !== side),
        match.durationSec,
      ),
  };
}

/** The line-ups' edges, unless the story already has one of them as a cause. */
export function draftOf(
  {facts}: PlayerView,
  explanation: Explanation,
): DraftCause[] {
  return explanation.kind !== 'chain' ||
    explanation.causes.some(({kind}) => kind === 'draft')
    ? []
    : draftEdges(facts);
}

const draftEdges = memoisedLast(({match, positions}: MatchFacts) =>
  draftEdgesOf(match, positions),
);

function chanceAtAbandon(view: ReplayView): number | null {
  const {judgedUntilSec} = view.replay;
  return (
    curveOf(view).findLast(({timeSec}) => timeSec <= judgedUntilSec)?.p ?? null
  );
}

function lowestChanceOf(view: ReplayView): number | null {
  const chances = curveOf(view)
    .filter(({timeSec}) => timeSec >= LANING_ENDS_SEC)
    .map(({p}) => p);
  const lowest = Math.min(...chances);
  return chances.length > 0 && outlookAt(lowest) !== 'behind' ? lowest : null;
}

function peakOf(view: ReplayView): Chain['peak'] {
  const peak = maxBy(curveOf(view), ({p}) => p);
  return peak && peak.p >= NEARLY_WON && peak.timeSec >= LANING_ENDS_SEC
    ? peak
    : null;
}

const earlyItemOf = memoisedLast((facts: MatchFacts): EarlyItem | null => {
  const {match} = facts;
  const rich = causesOf(facts).find(cause => cause.kind === 'rich_hero');
  const player = rich?.players[0];
  if (!rich || player === undefined || gameKindOf(match) !== 'normal') {
    return null;
  }
  const soonest = maxBy(
    timingChecks(facts, player, keptPurchasesOf(match, player)).filter(
      ({kind, boughtSec, usualSec}) =>
        kind === 'itemEarly' &&
        boughtSec <= rich.timeSec &&
        boughtSec >= rich.timeSec - STILL_NEW_SEC &&
        usualSec - boughtSec >= EARLY_ITEM_SEC,
    ),
    ({boughtSec, usualSec}) => usualSec - boughtSec,
  );
  if (!soonest) {
    return null;
  }
  const {item, boughtSec, usualSec} = soonest;
  return {player, item, boughtSec, usualSec};
});

/** The worst setback where there was one that counted; else from the lanes to the last timed cause. */
function stretchOf(
  causes: readonly Cause[],
  durationSec: number,
): Chain['turningPoint'] {
  const setbacks = causes.filter(cause => 'taken' in cause);
  const worst = maxBy(setbacks, ({weight}) => weight);
  if (worst) {
    return {
      fromSec: worst.timeSec - 1,
      toSec: Math.min(worst.untilSec, durationSec),
    };
  }
  const toSec = Math.max(...causes.map(({timeSec}) => timeSec ?? 0));
  const fromSec = causes.some(({kind}) => kind === 'lane')
    ? 0
    : LANING_ENDS_SEC;
  return toSec > fromSec ? {fromSec, toSec} : null;
}
