import {createHash} from 'node:crypto';
import {firstFocus, overviewOf} from '@gma/analysis';
import type {Coach} from '@gma/contract';
import {sayOverview} from '@gma/wording';
import {eq, inArray, sql} from 'drizzle-orm';
import {perServer, type Context} from '../../core/context';
import type {Tx} from '../../core/database';
import type {UserRow} from '../auth/tables';
import {lockCaller} from '../auth/userLocks';
import {goalLivesOf} from '../goals/queries';
import {currentBenchmarks} from '../matches/benchmarks';
import {latestGames} from '../matches/coachGames';
import {coachings, type CoachingRow} from './tables';
import {openWeekAt} from './weeks';

const storedView = perServer(({db}) =>
  db
    .select({view: coachings.view})
    .from(coachings)
    .where(eq(coachings.userId, sql.placeholder('userId')))
    .prepare('coach_view'),
);

/** The reply of `GET /coach` as JSON. The first read after a change makes it, if the import has not. */
export async function readView(ctx: Context, userId: string): Promise<string> {
  const [stored] = await storedView(ctx).execute({userId});
  return (
    stored?.view ??
    ctx.db.transaction(async tx => {
      const user = await lockCaller(tx, userId);
      const coaching = await coachingOf(ctx, tx, user);
      return coaching.view ?? writeView(ctx, tx, user, coaching);
    })
  );
}

/** Opens the user's first week if they have none. They must be locked. */
export async function coachingOf(
  ctx: Context,
  tx: Tx,
  user: UserRow,
): Promise<CoachingRow> {
  const [stored] = await tx
    .select()
    .from(coachings)
    .where(eq(coachings.userId, user.id));
  if (stored) {
    return stored;
  }
  const first = {
    ...openWeekAt(ctx.clock.now(), user.timeZone),
    userId: user.id,
    awaitsImport: false,
    focus: null,
    view: null,
    bracket: user.bracket,
    hasNewGames: false,
  };
  await tx.insert(coachings).values(first).onConflictDoNothing();
  return first;
}

export async function outdateViews(
  tx: Tx,
  userIds: string[],
  change: Partial<CoachingRow> = {},
): Promise<void> {
  await tx
    .update(coachings)
    .set({...change, view: null})
    .where(inArray(coachings.userId, userIds));
}

/** Also sets the first focus, as soon as a game shows a habit. */
export async function writeView(
  ctx: Context,
  tx: Tx,
  {id: userId, bracket}: UserRow,
  {weekStart, weekFrom, focus: storedFocus}: CoachingRow,
): Promise<string> {
  const now = ctx.clock.now();
  const games = await latestGames(tx, userId);
  const goals = (await goalLivesOf(tx, [userId]))(userId);
  const focus = storedFocus ?? firstFocus(games, now.getTime());
  const overview = sayOverview(
    overviewOf(
      {games, goals, bracket, benchmarks: currentBenchmarks(ctx).tables},
      focus,
      weekFrom.getTime(),
    ),
  );
  const coach: Coach = {
    ...overview,
    weekStart,
    computedAt: now.toISOString(),
    patterns: overview.patterns.map(pattern => ({
      id: patternId(userId, pattern.kind),
      ...pattern,
    })),
  };
  const view = JSON.stringify(coach);
  await tx
    .update(coachings)
    .set({view, focus, bracket, hasNewGames: false})
    .where(eq(coachings.userId, userId));
  return view;
}

/** A UUID that stays the same for as long as the player has the pattern. */
function patternId(userId: string, kind: string): string {
  const hash = createHash('sha256').update(userId).update(kind).digest('hex');
  return userId.slice(0, -12) + hash.slice(0, 12);
}
