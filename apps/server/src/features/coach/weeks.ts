import moment from 'moment-timezone';
import type {CoachingRow} from './tables';

const DATE = 'YYYY-MM-DD';
const REPORT_TIME = '06:00';

export type OpenWeek = Pick<
  CoachingRow,
  'weekStart' | 'weekFrom' | 'openedAt' | 'reportCheckAt'
>;

export function weeksAfter(weekStart: string, count: number): string {
  return moment.utc(weekStart).add(count, 'weeks').format(DATE);
}

export function mondayOf(time: Date, timeZone: string): string {
  return moment(time).tz(timeZone).isoWeekday(1).format(DATE);
}

export function endOfWeek(weekStart: string, timeZone: string): Date {
  return moment.tz(weeksAfter(weekStart, 1), timeZone).toDate();
}

export function reportDueAt(weekStart: string, timeZone: string): Date {
  return moment
    .tz(`${weeksAfter(weekStart, 1)}T${REPORT_TIME}`, timeZone)
    .toDate();
}

/** The week whose report comes next. Until 06:00 on a Monday, that is still the week before. */
export function openWeekAt(now: Date, timeZone: string): OpenWeek {
  const monday = mondayOf(now, timeZone);
  const lastWeek = weeksAfter(monday, -1);
  const weekStart = now < reportDueAt(lastWeek, timeZone) ? lastWeek : monday;
  const before = weeksAfter(weekStart, -1);
  return {
    weekStart,
    weekFrom: endOfWeek(before, timeZone),
    openedAt: reportDueAt(before, timeZone),
    reportCheckAt: reportDueAt(weekStart, timeZone),
  };
}
