import type {BetterMove, MistakeFacts, Viewpoint} from '@gma/analysis';
import type {Mistake} from '@gma/contract';
import {sayFinding, type WordedFinding} from '../findings';
import {firstNew, type Advice} from '../findings/advice/advice';
import {sayTarget} from '../findings/advice/converting';
import {capitalised, chance, clock, counted, sentences} from '../format';

export interface AdvisedMistake extends Omit<WordedFinding, 'advice'> {
  facts: MistakeFacts;
  advice: Advice;
}

export function sayMistakes(
  mistakes: readonly MistakeFacts[],
  you: Viewpoint,
): Mistake[] {
  return adviseOn(mistakes, you).map(sayMistake);
}

/** Each mistake gets the best advice that a costlier one has not been given. */
export function adviseOn(
  mistakes: readonly MistakeFacts[],
  you: Viewpoint,
): AdvisedMistake[] {
  const given: Advice[] = [];
  return mistakes.map((facts, index) => {
    const {finding, matchup} = facts;
    const {
      title,
      happened,
      advice: choices,
    } = sayFinding(finding, you, matchup);
    const advice =
      firstNew(choices, given) ?? sameAs(mistakes.slice(0, index), facts);
    given.push(advice);
    return {facts, title, happened, advice};
  });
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
