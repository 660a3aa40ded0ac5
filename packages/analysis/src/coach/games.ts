import type {Result} from '@gma/contract';
import {isSupport} from '../game/roles';
import type {Habit, HabitReading} from '../habits';
import {averageAsShown, shortfallOf} from '../habits/targets';
import {sumBy} from '../numbers';
import type {PlayedGame} from '../stats';
import type {GameSummary} from '../studyMatch';

/** One of a player's games. Lists of them are newest first. */
export interface CoachGame
  extends PlayedGame, Omit<GameSummary, 'position' | 'imp'> {
  matchId: number;
  /** Milliseconds since the epoch, like every time in the coach. */
  startedAt: number;
  result: Result;
  kills: number;
  deaths: number;
  assists: number;
  gpm: number;
  imp: number;
}

/** The score, the patterns and the focus all rest on this many games. */
export const RECENT_GAMES = 20;
/** A week with fewer games that show a figure gets no verdict on it. */
export const MIN_WEEK_GAMES = 3;
export const WEEK_MS = 7 * 24 * 3_600_000;

/** A player cannot feel a smaller gap to their peers: as a share of the peers' figure, and for mistakes also in mistakes a game. */
const FELT_SHARE = {amount: 0.04, count: 0.1};
const FELT_MISTAKES = 0.2;

/** A habit's reading, with the game that it came from. */
export interface Measured extends HabitReading {
  game: CoachGame;
}

/** A Friday, so that Monday falls in the same numbered week in every time zone. */
const FIRST_WEEK = Date.UTC(1969, 11, 26);

/** A number that rises by one from Monday to Monday, so that advice can take turns. */
export function weekNumberAt(monday: number): number {
  return Math.floor((monday - FIRST_WEEK) / WEEK_MS);
}

export function newestFirst(games: readonly CoachGame[]): CoachGame[] {
  return games.toSorted(
    (a, b) => b.startedAt - a.startedAt || b.matchId - a.matchId,
  );
}

export function playedBetween(
  games: readonly CoachGame[],
  from: number,
  until: number,
): CoachGame[] {
  return games.filter(({startedAt}) => startedAt >= from && startedAt < until);
}

/** The games that can show the habit. */
export function measuredIn(
  games: readonly CoachGame[],
  {kind}: Habit,
): Measured[] {
  const measured: Measured[] = [];
  for (const game of games) {
    const reading = game.habits[kind];
    if (reading) {
      const {value, expected, present, cost, moments} = reading;
      measured.push({value, expected, present, cost, moments, game});
    }
  }
  return measured;
}

export function isTurbo({queue}: CoachGame): boolean {
  return queue === 'turbo';
}

export function isMostlyTurbo(games: readonly CoachGame[]): boolean {
  return games.filter(isTurbo).length > games.length / 2;
}

/** Whether the player has lately played more Turbo than anything else. */
export function isTurboPlayer(games: readonly CoachGame[]): boolean {
  return isMostlyTurbo(games.slice(0, RECENT_GAMES));
}

/** Figures are only averaged within Turbo, or outside it: whichever has more of these games. */
export function inMainMode(measured: readonly Measured[]): Measured[] {
  const turbo = isMostlyTurbo(measured.map(({game}) => game));
  return measured.filter(({game}) => isTurbo(game) === turbo);
}

export function meanBy<T>(
  list: readonly T[],
  value: (entry: T) => number,
): number {
  return sumBy(list, value) / Math.max(1, list.length);
}

/** The player's average and their peers'. */
export interface Averages {
  own: number;
  peers: number;
}

export function averagesOf(measured: readonly Measured[]): Averages {
  return {
    own: meanBy(measured, ({value}) => value),
    peers: meanBy(measured, ({expected}) => expected),
  };
}

/** Whether the plain averages put the player far enough behind their peers to feel it. */
export function isVisiblyBehind(
  habit: Habit,
  measured: readonly Measured[],
): boolean {
  const {own, peers} = averagesOf(inMainMode(measured));
  const least = Math.max(
    FELT_SHARE[habit.shape] * peers,
    habit.shape === 'count' ? FELT_MISTAKES : 0,
  );
  return (
    shortfallOf(habit, own, peers) > least &&
    averageAsShown(habit, own) !== averageAsShown(habit, peers)
  );
}

export type FocusRole = 'core' | 'support';

export function roleIn({position}: CoachGame): FocusRole {
  return isSupport(position) ? 'support' : 'core';
}

/** The games that a focus judges. Plans stored by 0.1.0 and 0.2.0 have no role, and judge both. */
export interface FocusScope {
  turbo: boolean;
  role?: FocusRole;
}

export function judgedIn(
  {turbo, role}: FocusScope,
  habit: Habit,
  games: readonly CoachGame[],
): Measured[] {
  return measuredIn(games, habit).filter(
    ({game}) => isTurbo(game) === turbo && (!role || roleIn(game) === role),
  );
}

/** The entries under each key, the largest group first; on a tie, the one met first. */
export function largestGroups<T, Key>(
  list: readonly T[],
  keyOf: (entry: T) => Key,
): [Key, T[]][] {
  const groups = new Map<Key, T[]>();
  for (const entry of list) {
    const key = keyOf(entry);
    const group = groups.get(key) ?? [];
    group.push(entry);
    groups.set(key, group);
  }
  return [...groups].sort(([, a], [, b]) => b.length - a.length);
}

export function winsIn(games: readonly CoachGame[]): number {
  return games.filter(({result}) => result === 'win').length;
}

/** Enough of a game to show it in a list and open it. */
export interface GameLink {
  matchId: number;
  heroId: number;
  result: Result;
  /** ISO. */
  startedAt: string;
}

export function linkTo(game: CoachGame): GameLink {
  return {
    matchId: game.matchId,
    heroId: game.hero,
    result: game.result,
    startedAt: new Date(game.startedAt).toISOString(),
  };
}
