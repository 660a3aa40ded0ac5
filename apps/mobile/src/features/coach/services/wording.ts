import moment from 'moment';

/** `2 Mar – 8 Mar 2026`. */
export function weekInWords(weekStart: string): string {
  const monday = moment.utc(weekStart);
  return `${monday.format('D MMM')} – ${monday.add(6, 'days').format('D MMM YYYY')}`;
}
