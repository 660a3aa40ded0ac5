import {otherSide, sideOf} from '../match/sides';
import type {Timeline} from '../match/types';
import {remembered} from '../memo';
import {roundTo} from '../numbers';
import type {ReplayView} from '../study/playerView';
import {chanceFor} from '../study/price';
import {perTeam, type TeamView} from '../study/replay';
import {PRICE_WINDOW_SEC, winProbabilityOf} from '../winProbability';
import type {Opening, OpenTarget} from './alive/opening';
import type {Finding} from './detectors';

type Move =
  {kind: 'leave' | 'hold_buyback'} | {kind: 'take'; target: OpenTarget};

/** What else the player could have done, and the model's estimate of it with all else as it happened. */
export type BetterMove = Move & {
  /** Percentage points of win chance above what was played. */
  points: number;
};

/** Anything less is within the model's error. */
const LEAST_POINTS = 2;
/** Time to walk there and take it. */
const TAKING_SEC = 45;

const worthOfOpenings = perTeam(() => new Map<number, number>());

export function betterMoveOf(
  finding: Finding,
  ownDelta: number,
  view: ReplayView,
): BetterMove | null {
  const move = pricedMove(finding, ownDelta, view);
  return move && move.points >= LEAST_POINTS
    ? {...move, points: roundTo(move.points, 1)}
    : null;
}

function pricedMove(
  {kind, evidence}: Finding,
  ownDelta: number,
  view: ReplayView,
): BetterMove | null {
  switch (kind) {
    // Only in these did the player have time, and a reason, to walk away.
    case 'death_in_lost_fight':
    case 'death_after_fight':
    case 'death_outnumbered':
      return {kind: 'leave', points: ownDelta};
    case 'death_after_buyback':
      return holdingBuyback(view, evidence.buybackSec, evidence.timeSec);
    case 'idle_buyback':
      return holdingBuyback(view, evidence.timeSec, evidence.timeSec);
    case 'unconverted_fight':
    case 'unconverted_pick_offs':
    case 'unconverted_kill':
      return taking(view, evidence);
    default:
      return null;
  }
}

function holdingBuyback(
  {replay, player, side}: ReplayView,
  buybackSec: number,
  momentSec: number,
): BetterMove | null {
  const untilSec = momentSec + PRICE_WINDOW_SEC;
  // The model would keep any kill that the buyback made possible, and so flatter holding it.
  if (
    replay.deaths.some(
      death =>
        sideOf(death.player) !== side &&
        death.timeSec >= buybackSec &&
        death.timeSec <= untilSec,
    )
  ) {
    return null;
  }
  const held = replay.chance.sparing(player, buybackSec - 1, untilSec);
  const played = replay.chance.across(buybackSec - 1, untilSec).after;
  return {
    kind: 'hold_buyback',
    points: 100 * (chanceFor(side, held) - chanceFor(side, played)),
  };
}

function taking(
  view: ReplayView,
  {timeSec, target}: Opening,
): BetterMove | null {
  if (!target) {
    return null;
  }
  const points = remembered(worthOfOpenings(view), timeSec, () =>
    worthOf(view, target, timeSec),
  );
  return {kind: 'take', target, points};
}

function worthOf(
  {match, replay, side}: TeamView,
  target: OpenTarget,
  openSec: number,
): number {
  const {timeline} = replay;
  const timeSec = openSec + TAKING_SEC;
  const plus = <Event extends {timeSec: number}>(
    events: Event[],
    event: Event,
  ): Event[] => [
    ...events.filter(earlier => earlier.timeSec <= timeSec),
    event,
  ];
  const taken: Partial<Timeline> =
    target.kind === 'roshan'
      ? {
          roshanKills: plus(timeline.roshanKills, {timeSec, side}),
          aegises: plus(timeline.aegises, {
            timeSec,
            player: side === 'radiant' ? 0 : 5,
            stolen: false,
          }),
        }
      : {
          buildings: plus(timeline.buildings, {
            timeSec,
            owner: otherSide(side),
            killer: null,
            ...target,
          }),
        };
  const had = winProbabilityOf(match, {...timeline, ...taken}).at(timeSec);
  return (
    100 * (chanceFor(side, had) - chanceFor(side, replay.chance.at(timeSec)))
  );
}
