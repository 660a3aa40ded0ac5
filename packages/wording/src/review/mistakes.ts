import {
  spellNameOf,
  type Kit,
  type BetterMove,
  type MistakeFacts,
  type ReviewFacts,
  type Viewpoint,
} from '@gma/analysis';
import type {Mistake, ReviewContent} from '@gma/contract';
import {wordFinding, type WordedFinding} from '../findings';
import {firstNew, type Advice} from '../findings/advice/advice';
import {sayTarget} from '../findings/advice/converting';
import {MAX_ULTIMATES} from '../findings/deaths/phrases';
import {capitalised, chance, clock, counted, sentences} from '../format';
import {heroAt} from '../names';
import {adviseAgainstKiller, sayTopKiller} from './topKiller';

export interface AdvisedMistake extends Omit<WordedFinding, 'choices'> {
  facts: MistakeFacts;
  advice: Advice;
}

export function sayMistakes({
  mistakes,
  topKiller,
  build,
  you,
}: ReviewFacts): Pick<ReviewContent, 'mistakes' | 'topKiller'> & {
  advisedSpells: string[];
} {
  const advised = adviseOn(mistakes, you);
  // The build notes make the case for these, which leaves room here for how to play against the killer.
  const urged = (build.findings ?? []).flatMap(finding =>
    finding.kind === 'missingAnswer' || finding.kind === 'nextAnswer'
      ? finding.item
      : [],
  );
  const given = advised.map(({advice}) => advice);
  const onKiller =
    topKiller &&
    adviseAgainstKiller(
      {
        ...topKiller,
        unbought: topKiller.unbought.filter(({item}) => !urged.includes(item)),
      },
      you,
      given,
    );
  return {
    mistakes: advised.map(sayMistake),
    topKiller:
      topKiller && sayTopKiller(topKiller, you, onKiller?.text ?? null),
    advisedSpells: [...given, ...(onKiller ? [onKiller] : [])].flatMap(
      ({spells}) => spells,
    ),
  };
}

/** Each mistake gets the best advice that a costlier one has not been given. */
export function adviseOn(
  mistakes: readonly MistakeFacts[],
  you: Viewpoint,
): AdvisedMistake[] {
  const given: Advice[] = [];
  return mistakes.map((facts, index) => {
    const {finding, matchup} = facts;
    const {title, happened, choices} = wordFinding(finding, you, matchup);
    const advice =
      firstNew(choices, given) ?? sameAs(mistakes.slice(0, index), facts);
    given.push(advice);
    return {
      facts,
      title,
      happened: sentences(happened, sayOtherCaster(advice, facts, you)),
      advice,
    };
  });
}

/** Advice about a hero other than the killer needs its reason. */
function sayOtherCaster(
  {spells}: Advice,
  {finding, matchup}: MistakeFacts,
  you: Viewpoint,
): string | false {
  if (!matchup || !('killer' in finding.evidence)) {
    return false;
  }
  const {killer, lanePartner, threats} = matchup;
  const isAbout = (kit: Kit | null): boolean =>
    spells.some(key => kit?.spells.includes(key));
  const cast = threats.find(
    ({spell, wasCast}) => wasCast && spells.includes(spell),
  );
  if (isAbout(killer)) {
    return false;
  }
  if (cast) {
    return (
      !matchup.ultimates.slice(0, MAX_ULTIMATES).includes(cast.spell) &&
      `${heroAt(you, cast.player)} cast ${spellNameOf(cast.spell)} in that fight.`
    );
  }
  return (
    lanePartner !== null &&
    isAbout(lanePartner) &&
    `${heroAt(you, lanePartner.player)} shared that lane.`
  );
}

function sameAs(costlier: MistakeFacts[], {finding}: MistakeFacts): Advice {
  const earlier =
    costlier.findLast(other => other.finding.kind === finding.kind) ??
    costlier.at(-1);
  const text = `The fix is the same as at ${clock(earlier?.finding.timeSec ?? 0)}.`;
  return {text, spells: [], items: [], pattern: text};
}

function sayMistake(
  {facts, title, happened, advice}: AdvisedMistake,
  index: number,
): Mistake {
  const {finding, severity, wpDelta, ownDelta, wpBefore, wpAfter, betterMove} =
    facts;
  return {
    rank: index + 1,
    timeSec: finding.timeSec,
    kind: finding.kind,
    title,
    severity,
    happened,
    advice: advice.text,
    text: sentences(`${sayCost(facts)}.`, happened, advice.text),
    wpDelta,
    ownDelta,
    wpBefore,
    wpAfter,
    betterMove: betterMove && {
      text: sayBetterMove(betterMove, facts),
      estimatedPoints: betterMove.points,
    },
  };
}

/** The team's drop and the player's share: `-28 points, 11 yours`. */
export function sayCost({
  wpDelta,
  ownDelta,
}: Pick<Mistake, 'wpDelta' | 'ownDelta'>): string {
  const [drop, own] = [Math.round(wpDelta), Math.round(ownDelta ?? wpDelta)];
  return `-${counted(drop, 'point')}, ${own === drop ? 'all' : own} yours`;
}

function sayBetterMove(move: BetterMove, {wpAfter}: MistakeFacts): string {
  const worth = `was worth about ${counted(move.points, 'point')}`;
  switch (move.kind) {
    case 'leave':
      return `Leaving alive keeps about ${chance(wpAfter + move.points / 100)}, not ${chance(wpAfter)}.`;
    case 'hold_buyback':
      return `Holding the buyback ${worth}.`;
    case 'take':
      return `${capitalised(sayTarget(move.target))} ${worth}.`;
  }
}
