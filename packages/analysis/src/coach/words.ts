import {counted} from '../format';
import type {Habit} from '../habits';
import {averageInWords, measureOf} from '../habits/targets';
import {roundTo} from '../numbers';
import {averagesOf, inMainMode, type Measured} from './games';

/** `+4`, `−2.5`, `0`. */
export function signed(value: number, decimals = 0): string {
  const size = roundTo(Math.abs(value), decimals);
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

/** `Pick-offs: you average 1.4, and your peers 0.9.` */
export function againstPeers(
  habit: Habit,
  measured: readonly Measured[],
): string {
  const {own, peers} = averagesOf(inMainMode(measured));
  return `${measureOf(habit)}: you average ${averageInWords(habit, own)}, and your peers ${averageInWords(habit, peers)}.`;
}
