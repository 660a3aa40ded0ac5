import {roundTo} from '@gma/analysis';
import {counted} from '../format';

/** `+4`, `−2`, `0`. */
export function signed(value: number): string {
  const size = Math.round(Math.abs(value));
  return `${size === 0 ? '' : value < 0 ? '−' : '+'}${size}`;
}

/** `9 of 16 games`. */
export function ofGames(count: number, games: number): string {
  return `${count} of ${counted(games, 'game')}`;
}

/** `1 point`, `2.5 points`. */
export function points(value: number): string {
  const size = roundTo(Math.abs(value), 1);
  return `${size} ${size === 1 ? 'point' : 'points'}`;
}
