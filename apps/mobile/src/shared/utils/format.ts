import {fixed} from '@gma/contract';
import moment from 'moment';

export {chance as winChance, clock as gameClock, fixed} from '@gma/contract';

const MINUS = '−';

/** `Wed 20 Jan, 13:00`, in the phone's time zone. */
export function dayAndTime(instant: string): string {
  return moment(instant).format('ddd D MMM, HH:mm');
}

/** A rate of 0..1, as `52%` or `52.4%`. */
export function percent(rate: number, decimals = 0): string {
  return `${fixed(rate * 100, decimals)}%`;
}

/** `+4`, `−2.5`, `0`. */
export function signed(value: number, decimals = 0): string {
  const size = fixed(Math.abs(value), decimals);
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
