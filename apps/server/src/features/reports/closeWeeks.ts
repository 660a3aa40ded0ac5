import {randomUUID} from 'node:crypto';
import {
  nextFocus,
  playedBetween,
  reviewWeek,
  type FocusPlan,
  type PlayerRecord,
} from '@gma/analysis';
import {sayNextFocus, sayWeek} from '@gma/wording';
import type {UserRow} from '../auth/tables';
import type {CoachingRow} from '../coach/tables';
import {endOfWeek, weeksAfter} from '../coach/weeks';
import type {ReportRow} from './tables';

/** After a longer gap, which takes a moved clock, only the latest weeks get a report. */
const MOST_WEEKS_AT_ONCE = 104;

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

/** Reports on each week in decision, handing the focus from one to the next. */
export function closeWeeks(
  user: UserRow,
  weeks: readonly DueWeek[],
  record: PlayerRecord,
  firstFocus: FocusPlan | null,
): {rows: ReportRow[]; focus: FocusPlan | null} {
  let focus = firstFocus;
  const rows = weeks.map(week => {
    const span = spanOf(week);
    // A focus set after the week had ended belongs to a later one.
    const isLater = focus !== null && focus.from >= span.until;
    const plan = isLater ? null : focus;
    const facts = reviewWeek(record, span, plan);
    const decision = isLater
      ? null
      : nextFocus(
          plan && {plan, grade: facts.focusVerdict?.grade ?? 'untested'},
          playedBetween(record.games, -Infinity, span.until),
          span.until,
        );
    focus = decision?.plan ?? focus;
    return {
      ...week,
      id: randomUUID(),
      userId: user.id,
      focus: plan,
      content: sayWeek(facts),
      nextFocus: decision && sayNextFocus(decision),
    };
  });
  return {rows, focus};
}
