import {FITTED_SPREADS} from '../habits/readings';
import {isCauseOf} from '../habits/habits';
import {maxBy} from '../numbers';
import {
  isVisiblyBehind,
  RECENT_GAMES,
  roleIn,
  winsIn,
  type CoachGame,
  type FocusRole,
  type FocusScope,
} from './games';
import {
  gapsOf,
  isFeltGap,
  isWeakness,
  weaknessesIn,
  type Gap,
} from './weaknesses';

/** With fewer games, a focus is a first reading, and is chosen again on Monday. */
export const SETTLED_GAMES = 10;
const ROLES: readonly FocusRole[] = ['core', 'support'];
const LATEST_GAMES = 10;
/** A habit that fewer of the latest games show would take too many weeks to grade. */
const SHARE_TO_START = 0.4;
/** For a real weakness, a slow grade is better than a week spent on something else. */
const SHARE_FOR_WEAKNESS = 0.3;
/** A role with less of the recent games is not the player's own. */
const ROLE_SHARE = 1 / 3;
/** A player who is losing is not set a habit cheaper than this while another costs twice as much. */
export const MINOR_COST = 0.5;
/** Cost decides among the weaknesses that are likely to last: about two chances in three. */
const MIN_CERTAINTY = 0.4;
/** Of the priority of too many deaths, this share passes to the costliest way of dying. */
const INHERITED_SHARE = 0.5;

/** Each habit once for each role that the player has played, and once over both. */
export function focusGapsOf(
  games: readonly CoachGame[],
  spreads = FITTED_SPREADS,
): Gap[] {
  const all = gapsOf(games, spreads, [undefined, ...ROLES]);
  const patterns = all.filter(gap => !gap.role && isWeakness(gap));
  return all.map(gap =>
    patterns.some(({habit}) => habit === gap.habit) && isFeltGap(gap)
      ? {...gap, isPattern: true}
      : gap,
  );
}

/** A plan of 0.2.0, which has neither role nor `ownTargets`, takes the role that more games show. */
export function gapOfPlan(
  {kind, role, ownTargets}: {kind: string; ownTargets?: unknown} & FocusScope,
  gaps: readonly Gap[],
): Gap | undefined {
  return maxBy(
    gaps.filter(
      gap =>
        gap.habit.kind === kind &&
        ((role ?? ownTargets) ? gap.role === role : gap.role !== undefined),
    ),
    ({measured}) => measured.length,
  );
}

/** Of the latest games, the share that can show the habit. */
export function latestShareOf(gap: Gap, games: readonly CoachGame[]): number {
  const latest = games.slice(0, LATEST_GAMES);
  const shown = gap.measured.filter(({game}) => latest.includes(game));
  return shown.length / latest.length;
}

/** The costliest weakness in one role; else a pattern over both; else the surest gap that can be felt; else the player's clearest strength. */
export function pickFocus(
  gaps: readonly Gap[],
  games: readonly CoachGame[],
): Gap | undefined {
  const recent = games.slice(0, RECENT_GAMES);
  const isOwnRole = (role: FocusRole): boolean =>
    recent.filter(game => roleIn(game) === role).length >=
    ROLE_SHARE * recent.length;
  const ownRoles = ROLES.filter(isOwnRole);
  const byRole = gaps.filter(({role}) => role !== undefined);
  const shownIn = (share: number): Gap[] =>
    byRole.filter(
      gap =>
        ownRoles.some(role => role === gap.role) &&
        latestShareOf(gap, games) >= share,
    );
  const overBoth = gaps.filter(
    gap =>
      !gap.role &&
      isWeakness(gap) &&
      latestShareOf(gap, games) >= SHARE_TO_START &&
      gap.measured.some(({game}) => ownRoles.includes(roleIn(game))),
  );
  const open = shownIn(SHARE_TO_START);
  const weaknesses = shownIn(SHARE_FOR_WEAKNESS).filter(isWeakness);
  const first =
    costliestWeakness(open, games) ?? maxBy(weaknesses, gap => gap.priority);
  const isLosing = 2 * winsIn(recent) < recent.length;
  const costlier =
    first && isLosing && first.cost < MINOR_COST
      ? weaknesses.filter(
          ({cost}) => cost >= Math.max(MINOR_COST, 2 * first.cost),
        )
      : [];
  const isBehind = (gap: Gap): boolean =>
    games.length < SETTLED_GAMES
      ? gap.affected > 0 && isVisiblyBehind(gap.habit, gap.measured)
      : isFeltGap(gap);
  const certainty = (gap: Gap): number => gap.certainty;
  return (
    maxBy(costlier, gap => gap.priority) ??
    first ??
    maxBy(overBoth, gap => gap.priority) ??
    maxBy(open.filter(isBehind), certainty) ??
    maxBy(
      open.filter(({habit}) => habit.shape === 'amount'),
      gap => -gap.priority,
    ) ??
    maxBy(open, certainty) ??
    maxBy(byRole, certainty)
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
