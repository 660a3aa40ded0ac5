import moment from 'moment';

const MINUS = '−';

/** The game clock: `63:05`, or `-0:29` before the horn. */
export function gameClock(timeSec: number): string {
  const span = moment.duration(Math.abs(Math.round(timeSec)), 'seconds');
  return `${timeSec < 0 ? '-' : ''}${Math.floor(span.asMinutes())}:${String(span.seconds()).padStart(2, '0')}`;
}

/** `Wed 20 Jan, 13:00`, in the phone's time zone. */
export function dayAndTime(instant: string): string {
  return moment(instant).format('ddd D MMM, HH:mm');
}

/** A win chance, which never claims certainty. */
export function winChance(p: number): string {
  return `${Math.min(99, Math.max(1, Math.round(p * 100)))}%`;
}

/** A rate of 0..1, as `52%` or `52.4%`. */
export function percent(rate: number, decimals = 0): string {
  return `${(rate * 100).toFixed(decimals)}%`;
}

/** `+4`, `−2.5`, `0`. */
export function signed(value: number, decimals = 0): string {
  const size = Math.abs(value).toFixed(decimals);
  return Number(size) === 0 ? size : `${value < 0 ? MINUS : '+'}${size}`;
}

/** `12,400`. */
export function grouped(value: number): string {
  return value.toLocaleString('en-US', {maximumFractionDigits: 1});
}

/** A line of short facts. */
export function dotted(...facts: (string | false | null)[]): string {
  return facts.filter(Boolean).join(' · ');
}
