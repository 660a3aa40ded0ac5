import {
  advanceGoal,
  at,
  firstFocus,
  focusGapsOf,
  gapsOf,
  gradeFocus,
  isFeltGap,
  isTurboPlayer,
  measuredIn,
  pickFocus,
  RECENT_GAMES,
  suggestGoal,
  sumBy,
  type CoachGame,
} from '@gma/analysis';
import type {History} from '../../fit/habits/histories';
import {fitSpreads} from '../../fit/habits/spreads';

const WEEK_GAMES = 7;

/** A focus picked from twenty games, and what the next twenty showed. */
export interface Trial {
  isFirst: boolean;
  isAmateur: boolean;
  hasReplays: boolean;
  kind: string;
  /** False where the coach found no gap, and built on a strength. */
  isGap: boolean;
  isStillWorse: boolean;
  /** Of all the player's habits, the share that were worse than their peers' in the next twenty. */
  chance: number;
  costAfter: number;
  isGoalMet: boolean;
  isWeekMet: boolean;
}

/** Each half of the players is judged with spreads fitted on the other half. */
export function trialsOf(histories: readonly History[]): Trial[] {
  const halfOf = ({accountId}: History): number => accountId % 2;
  const spreads = [1, 0].map(half =>
    fitSpreads(histories.filter(history => halfOf(history) === half)),
  );
  return histories.flatMap(history => {
    const {games, isAmateur} = history;
    const trials: Trial[] = [];
    for (let end = games.length; end >= 2 * RECENT_GAMES; end -= RECENT_GAMES) {
      const before = games.slice(end - RECENT_GAMES);
      const after = games.slice(end - 2 * RECENT_GAMES, end - RECENT_GAMES);
      const gaps = gapsOf(before, at(spreads, halfOf(history)));
      const costs = gaps.map(({habit}) =>
        sumBy(measuredIn(after, habit), ({cost}) => cost),
      );
      const focus = pickFocus(
        focusGapsOf(before, at(spreads, halfOf(history))),
        before,
      );
      const kind = focus?.habit.kind ?? 'none';
      const cost = costs[gaps.findIndex(gap => gap.habit.kind === kind)] ?? 0;
      trials.push({
        isFirst: end === games.length,
        isAmateur,
        hasReplays:
          before.filter(game => game.killedBy).length >= RECENT_GAMES / 2,
        kind,
        isGap: !!focus && isFeltGap(focus),
        isStillWorse: cost > 0,
        chance: costs.filter(each => each > 0).length / costs.length,
        costAfter: cost / RECENT_GAMES,
        isGoalMet: isGoalMet(kind, before, after),
        isWeekMet: isWeekMet(before, after),
      });
    }
    return trials;
  });
}

function isGoalMet(
  kind: string,
  before: CoachGame[],
  after: CoachGame[],
): boolean {
  const rule = suggestGoal(kind, before)?.rule;
  const goal = rule && {
    ...rule,
    turbo: isTurboPlayer(before),
    ticks: {},
    setAt: at(before, 0).startedAt + 1,
    metAt: null,
    archivedAt: null,
  };
  return !!goal && advanceGoal(goal, [...after, ...before]).metAt !== null;
}

function isWeekMet(before: CoachGame[], after: CoachGame[]): boolean {
  const plan = firstFocus(before, 0);
  const week = after.slice(-WEEK_GAMES);
  return (
    !!plan &&
    gradeFocus(plan, week, {from: 0, until: Infinity})?.grade === 'met'
  );
}
