import {FITTED_SPREADS} from '../habits/readings';
import {isCauseOf} from '../habits/habits';
import {maxBy} from '../numbers';
import {isVisiblyBehind, type CoachGame, type FocusScope} from './games';
import {
  gapsOf,
  isFeltGap,
  isWeakness,
  weaknessesIn,
  type Gap,
} from './weaknesses';

/** With fewer games, a focus is a first reading, and is chosen again on Monday. */
export const SETTLED_GAMES = 10;
const LATEST_GAMES = 10;
/** A habit that fewer of the latest games show would take too many weeks to grade. */
const SHARE_TO_START = 0.4;
/** Cost decides among the weaknesses that are likely to last: about two chances in three. */
const MIN_CERTAINTY = 0.4;
/** Of the priority of too many deaths, this share passes to the costliest way of dying. */
const INHERITED_SHARE = 0.5;

/** Each habit once for each role that the player has played. */
export function focusGapsOf(
  games: readonly CoachGame[],
  spreads = FITTED_SPREADS,
): Gap[] {
  return gapsOf(games, spreads, ['core', 'support']);
}

/** A plan without a role takes the one that more games show. */
export function gapOfPlan(
  {kind, role}: {kind: string} & FocusScope,
  gaps: readonly Gap[],
): Gap | undefined {
  return maxBy(
    gaps.filter(gap => gap.habit.kind === kind && (!role || gap.role === role)),
    ({measured}) => measured.length,
  );
}

/** Of the latest games, the share that can show the habit. */
export function latestShareOf(gap: Gap, games: readonly CoachGame[]): number {
  const latest = games.slice(0, LATEST_GAMES);
  const shown = gap.measured.filter(({game}) => latest.includes(game));
  return shown.length / latest.length;
}

/** The costliest weakness; else the surest gap that can be felt; else the player's clearest strength. */
export function pickFocus(
  gaps: readonly Gap[],
  games: readonly CoachGame[],
): Gap | undefined {
  const open = gaps.filter(gap => latestShareOf(gap, games) >= SHARE_TO_START);
  const isBehind = (gap: Gap): boolean =>
    games.length < SETTLED_GAMES
      ? gap.affected > 0 && isVisiblyBehind(gap.habit, gap.measured)
      : isFeltGap(gap);
  const certainty = (gap: Gap): number => gap.certainty;
  return (
    costliestWeakness(open, games) ??
    maxBy(open.filter(isBehind), certainty) ??
    maxBy(
      open.filter(({habit}) => habit.shape === 'amount'),
      gap => -gap.priority,
    ) ??
    maxBy(open, certainty) ??
    maxBy(gaps, certainty)
  );
}

/** "Die less" is no plan, so where replays show how the player dies, it comes after every other weakness. */
function costliestWeakness(
  gaps: readonly Gap[],
  games: readonly CoachGame[],
): Gap | undefined {
  const latest = games.slice(0, LATEST_GAMES);
  const hasReplays =
    latest.filter(game => game.killedBy).length >= latest.length / 2;
  const deaths = gaps.filter(
    gap =>
      hasReplays &&
      gap.habit.kind === 'dying_often' &&
      isWeakness(gap) &&
      gap.certainty >= MIN_CERTAINTY,
  );
  const symptomOf = (gap: Gap): Gap | undefined =>
    deaths.find(
      ({habit, role}) => role === gap.role && isCauseOf(gap.habit, habit),
    );
  const priority = (gap: Gap): number =>
    gap.priority + INHERITED_SHARE * (symptomOf(gap)?.priority ?? 0);
  // Too many deaths vouch for a way of dying that is too rare to be certain by itself.
  const likely = gaps.filter(
    gap =>
      !deaths.includes(gap) &&
      (gap.certainty >= MIN_CERTAINTY || symptomOf(gap)),
  );
  return maxBy(weaknessesIn(likely), priority) ?? maxBy(deaths, priority);
}
