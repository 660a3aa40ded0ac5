import {at} from '@gma/analysis';
import {eq, inArray, sql} from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import {HOUR_MS, MINUTE_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import type {Job} from '../../core/jobs';
import type {UserRow} from '../auth/tables';
import {lockUsers} from '../auth/userLocks';
import {gamesAround} from '../matches/coachGames';
import {coachings, type CoachingRow} from '../coach/tables';
import {openWeekAt, reportDueAt} from '../coach/weeks';
import {goalLivesOf} from '../goals/queries';
import {imports, type ImportRow} from '../import/tables';
import {currentBenchmarks} from '../matches/benchmarks';
import {closeWeeks, handoverAt, weeksDue, type DueWeek} from './closeWeeks';
import {reportsBuilt} from './hooks';
import {reports, type ReportRow} from './tables';

/** A user whose report could not be built yet is looked at again after this. */
export const RECHECK_MS = 10 * MINUTE_MS;
const FRESH_CHECK_MS = HOUR_MS;
const OUTAGE_WAIT_MS = 6 * HOUR_MS;
const ROWS_PER_INSERT = 2000;

type Schedule = Omit<CoachingRow, 'view' | 'bracket'>;
type Source = Pick<ImportRow, 'checkedAt' | 'isPrivate' | 'sourceDown'>;

interface DueReports {
  user: UserRow;
  schedule: Schedule;
  weeks: DueWeek[];
}

/** Brings each user's week up to the clock: a few statements for all of them, in one transaction. */
export const buildReports: Job<{userIds: string[]}> = {
  name: 'reports.build',
  concurrency: 3,
  run: (ctx, {userIds}) =>
    ctx.db.transaction(async tx => {
      const users = await lockUsers(tx, userIds);
      const stored = await schedulesOf(tx, userIds);
      const now = ctx.clock.now();
      const plans = users.flatMap(user => {
        const found = stored.get(user.id);
        return found ? planFor(ctx, user, found, now) : [];
      });
      await storeReports(
        ctx,
        tx,
        plans.filter(({weeks}) => weeks.length > 0),
        now,
      );
      await storeSchedules(
        tx,
        plans.map(({schedule}) => schedule),
      );
    }),
  /** One user's fault must not hold back the others' reports. */
  async giveUp(ctx, {userIds}) {
    if (userIds.length > 1) {
      const singles = userIds.map(userId => ({userIds: [userId]}));
      await ctx.jobs.enqueue(ctx.db, buildReports, singles);
    }
  },
};

async function schedulesOf(
  tx: Tx,
  userIds: string[],
): Promise<Map<string, {schedule: Schedule; source: Source | null}>> {
  const {userId, weekStart, weekFrom, openedAt, reportCheckAt} = coachings;
  const {awaitsImport, focus, hasNewGames} = coachings;
  const {checkedAt, isPrivate, sourceDown} = imports;
  const rows = await tx
    .select({
      schedule: {
        userId,
        weekStart,
        weekFrom,
        openedAt,
        reportCheckAt,
        awaitsImport,
        focus,
        hasNewGames,
      },
      source: {isPrivate, sourceDown, checkedAt},
    })
    .from(coachings)
    .leftJoin(imports, eq(imports.userId, userId))
    .where(inArray(userId, userIds));
  return new Map(rows.map(row => [row.schedule.userId, row]));
}

function planFor(
  ctx: Context,
  user: UserRow,
  {schedule, source}: {schedule: Schedule; source: Source | null},
  now: Date,
): DueReports {
  const unreported = (change: Partial<Schedule>): DueReports => ({
    user,
    weeks: [],
    schedule: {...schedule, awaitsImport: false, ...change},
  });
  const open = openWeekAt(now, user.timeZone);
  if (ctx.config.isLocal && now < schedule.openedAt) {
    return unreported({...open, focus: null, hasNewGames: true});
  }
  const dueAt = reportDueAt(schedule.weekStart, user.timeZone);
  if (now < dueAt) {
    return unreported({reportCheckAt: dueAt});
  }
  if (source && !hasAllGames(source, dueAt, now)) {
    const reportCheckAt = ctx.clock.after(RECHECK_MS);
    return unreported({awaitsImport: true, reportCheckAt});
  }
  const weeks = weeksDue(schedule, open.weekStart, user.timeZone);
  return {...unreported(open), weeks};
}

/** After downtime the week's games are fetched first, so that no report says "no games" only because they are not imported yet. */
function hasAllGames(source: Source, dueAt: Date, now: Date): boolean {
  return (
    source.isPrivate ||
    Number(now) - Number(source.checkedAt) < FRESH_CHECK_MS ||
    (source.sourceDown && Number(now) - Number(dueAt) > OUTAGE_WAIT_MS)
  );
}

/** Leaves each user's next focus in their `schedule`. */
async function storeReports(
  ctx: Context,
  tx: Tx,
  due: DueReports[],
  now: Date,
): Promise<void> {
  if (due.length === 0) {
    return;
  }
  const games = await gamesAround(
    tx,
    due.map(({user, weeks}) => ({
      userId: user.id,
      from: at(weeks, 0).weekFrom,
      until: handoverAt(at(weeks, weeks.length - 1), user.timeZone, now),
    })),
  );
  const goalsOf = await goalLivesOf(
    tx,
    due.map(({user}) => user.id),
  );
  const built = due.map(({user, schedule, weeks}, index) => {
    const record = {
      games: at(games, index),
      goals: goalsOf(user.id),
      bracket: user.bracket,
      benchmarks: currentBenchmarks(ctx).tables,
    };
    const {rows, focus} = closeWeeks(user, weeks, record, schedule.focus, now);
    schedule.focus = focus;
    return rows;
  });
  const added = await insertNew(tx, built.flat());
  const latest = built.flatMap(rows => rows.slice(-1));
  await reportsBuilt.run(
    ctx,
    tx,
    latest.filter(({id}) => added.has(id)),
  );
}

/** A week already has its report when the clock has been set back over it. Only one that was never coached is replaced. */
async function insertNew(tx: Tx, rows: ReportRow[]): Promise<Set<string>> {
  const added = new Set<string>();
  for (const some of chunk(rows, ROWS_PER_INSERT)) {
    const inserted = await tx
      .insert(reports)
      .values(some)
      .onConflictDoUpdate({
        target: [reports.userId, reports.weekStart],
        set: {
          id: sql`excluded.id`,
          focus: sql`excluded.focus`,
          content: sql`excluded.content`,
          nextFocus: sql`excluded.next_focus`,
          isFromHistory: false,
        },
        setWhere: eq(reports.isFromHistory, true),
      })
      .returning({id: reports.id});
    inserted.forEach(({id}) => added.add(id));
  }
  return added;
}

async function storeSchedules(tx: Tx, schedules: Schedule[]): Promise<void> {
  await tx.execute(sql`
    update ${coachings} set
      week_start = next."weekStart", week_from = next."weekFrom", opened_at = next."openedAt",
      report_check_at = next."reportCheckAt", awaits_import = next."awaitsImport",
      focus = next.focus, has_new_games = next."hasNewGames",
      view = case when week_start = next."weekStart" and next.focus is not null then view end
    from json_to_recordset(${JSON.stringify(schedules)}::text::json) as next(
      "userId" uuid, "weekStart" date, "weekFrom" timestamptz, "openedAt" timestamptz,
      "reportCheckAt" timestamptz, "awaitsImport" boolean, focus json, "hasNewGames" boolean)
    where ${coachings.userId} = next."userId"`);
}
