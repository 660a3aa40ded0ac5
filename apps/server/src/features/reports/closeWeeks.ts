import {randomUUID} from 'node:crypto';
import {
  nextFocus,
  playedBetween,
  reviewWeek,
  type FocusPlan,
  type PlayerRecord,
} from '@gma/analysis';
import {sayNextFocus, sayWeek} from '@gma/wording';
import {HOUR_MS} from '../../core/clock';
import type {UserRow} from '../auth/tables';
import type {CoachingRow} from '../coach/tables';
import {endOfWeek, reportDueAt, weeksAfter} from '../coach/weeks';
import type {ReportRow} from './tables';

/** After a longer gap, which takes a moved clock, only the latest weeks get a report. */
const MOST_WEEKS_AT_ONCE = 104;

/** A report waits for a source that is down for up to six hours. A later one means that the server itself was down. */
const LATEST_HANDOVER_MS = 7 * HOUR_MS;

export type DueWeek = Pick<ReportRow, 'weekStart' | 'weekFrom' | 'weekUntil'>;

/** The weeks from the user's open one up to `untilWeek`, end to end. */
export function weeksDue(
  coaching: Pick<CoachingRow, 'weekStart' | 'weekFrom'>,
  untilWeek: string,
  timeZone: string,
): DueWeek[] {
  const earliest = weeksAfter(untilWeek, -MOST_WEEKS_AT_ONCE);
  let {weekStart, weekFrom} = coaching;
  if (weekStart < earliest) {
    weekStart = earliest;
    weekFrom = endOfWeek(weeksAfter(earliest, -1), timeZone);
  }
  const weeks: DueWeek[] = [];
  while (weekStart < untilWeek) {
    const weekUntil = endOfWeek(weekStart, timeZone);
    weeks.push({weekStart, weekFrom, weekUntil});
    weekStart = weeksAfter(weekStart, 1);
    weekFrom = weekUntil;
  }
  return weeks;
}

export function spanOf({weekFrom, weekUntil}: DueWeek): {
  from: number;
  until: number;
} {
  return {from: weekFrom.getTime(), until: weekUntil.getTime()};
}

/** When the next focus takes over. Games begun early on Monday were played with the old one on screen, so they count for it. */
export function handoverAt(
  {weekStart}: DueWeek,
  timeZone: string,
  now: Date,
): Date {
  const dueAt = reportDueAt(weekStart, timeZone);
  return Number(now) - Number(dueAt) <= LATEST_HANDOVER_MS ? now : dueAt;
}

/** Reports on each week in turn, handing the focus from one to the next. */
export function closeWeeks(
  user: UserRow,
  weeks: readonly DueWeek[],
  record: PlayerRecord,
  firstFocus: FocusPlan | null,
  now: Date,
): {rows: ReportRow[]; focus: FocusPlan | null} {
  let focus = firstFocus;
  const rows = weeks.map(week => {
    const until = handoverAt(week, user.timeZone, now).getTime();
    // A focus set after the week had ended belongs to a later one.
    const isLater = focus !== null && focus.from >= week.weekUntil.getTime();
    const plan = focus && !isLater ? {...focus, until} : null;
    const facts = reviewWeek(record, spanOf(week), plan);
    const decision = isLater
      ? null
      : nextFocus(
          plan && {plan, grade: facts.focusVerdict?.grade ?? 'untested'},
          playedBetween(record.games, -Infinity, until),
          until,
        );
    focus = decision?.plan ?? focus;
    return {
      ...week,
      id: randomUUID(),
      userId: user.id,
      isFromHistory: false,
      focus: plan,
      content: sayWeek(facts),
      nextFocus: decision && sayNextFocus(decision),
    };
  });
  return {rows, focus};
}
