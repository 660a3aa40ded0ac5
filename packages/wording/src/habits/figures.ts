import {
  averageAsShown,
  averageDecimals,
  habitByKind,
  maxBy,
  type HabitKind,
} from '@gma/analysis';
import {capitalised, fixed, times, whole} from '../format';
import {HABIT_WORDS} from './habits';

/** What a habit's figure counts, as a label: `Pick-offs`. */
export function sayHabitMeasure(kind: HabitKind): string {
  const {unit} = HABIT_WORDS[kind];
  return habitByKind(kind).isPercentage ? `Share ${unit}` : capitalised(unit);
}

export function sayHabitFigure(kind: HabitKind, value: number): string {
  const {decimals, isPercentage} = habitByKind(kind);
  if (isPercentage) {
    return `${whole(value)}%`;
  }
  return decimals > 0 || (value < 10 && !Number.isInteger(value))
    ? fixed(value, 1)
    : whole(value);
}

export function sayHabitAverage(kind: HabitKind, value: number): string {
  const habit = habitByKind(kind);
  const shown = averageAsShown(habit, value);
  return averageDecimals(habit, value) === 1
    ? fixed(shown, 1)
    : sayHabitFigure(kind, shown);
}

/** `none`, `at most 2`, `at least 45`. */
export function sayHabitTarget(kind: HabitKind, target: number): string {
  if (habitByKind(kind).shape === 'count') {
    return target === 0 ? 'none' : `at most ${target}`;
  }
  return `at least ${sayHabitFigure(kind, target)}`;
}

/** `Pick-offs: at most 2.` */
export function sayHabitTargetLine(kind: HabitKind, target: number): string {
  return `${sayHabitMeasure(kind)}: ${sayHabitTarget(kind, target)}.`;
}

const ONE_GAME_IN = new Map([
  [2, 'two'],
  [3, 'three'],
  [4, 'four'],
  [5, 'five'],
  [7, 'seven'],
  [10, 'ten'],
  [20, 'twenty'],
]);
/** From here, a rate is spoken of as so many a game. */
const MOST_GAMES = 0.7;
const HARDLY_EVER = 0.03;

/** A rate a game, as people say it: `about one game in ten`, `about twice a game`. */
export function sayHowOften(perGame: number): string {
  if (perGame >= MOST_GAMES) {
    return `about ${times(Math.round(perGame))} a game`;
  }
  const nearest = maxBy(
    [...ONE_GAME_IN],
    ([games]) => -Math.abs(Math.log(games * perGame)),
  );
  return nearest && perGame >= HARDLY_EVER
    ? `about one game in ${nearest[1]}`
    : 'hardly ever';
}

/** As `sayHabitAverage`, for a sentence: an event that most games lack is given as `about one game in ten`. */
export function sayHabitRate(kind: HabitKind, value: number): string {
  return habitByKind(kind).shape === 'count' && value < MOST_GAMES
    ? sayHowOften(value)
    : sayHabitAverage(kind, value);
}

/** Whether only a recording shows the habit, so that it has no peers. */
export function isRecorded(kind: HabitKind): boolean {
  return habitByKind(kind).recorded !== undefined;
}

/** Whom a habit's figure is held against. Each ends in s, so an apostrophe makes it possessive. */
export function sayPeersOf(kind: HabitKind): string {
  return isRecorded(kind) ? 'your better recorded games' : 'your peers';
}

/** `Pick-offs: 1.4 for you, and about one game in two for your peers.` */
export function sayAgainstPeers(
  kind: HabitKind,
  {own, peers}: {own: number; peers: number},
): string {
  if (isRecorded(kind)) {
    return `${sayHabitMeasure(kind)}: you average ${sayHabitAverage(kind, own)}, and ${sayHabitAverage(kind, peers)} in the better half of your recorded games. There are no figures for your peers.`;
  }
  const [yours, theirs] = [sayHabitRate(kind, own), sayHabitRate(kind, peers)];
  if (theirs === sayHabitAverage(kind, peers)) {
    return `${sayHabitMeasure(kind)}: you average ${sayHabitAverage(kind, own)}, and your peers ${theirs}.`;
  }
  return `${sayHabitMeasure(kind)}: ${own < MOST_GAMES ? yours : `${yours} a game`} for you, and ${theirs} for your peers.`;
}
