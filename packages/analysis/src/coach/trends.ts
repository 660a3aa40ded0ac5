import type {HabitKind} from '../habits';
import type {CoachGame} from './games';
import {changesBetween, type Move} from './weekChanges';

/** What has moved between the player's newer games and their older ones. */
export interface Trends {
  games: number;
  earlierGames: number;
  /** The clearest first. */
  moved: {line: Move; isBetter: boolean}[];
}

const NEWER_GAMES = 30;
const MIN_GAMES_EACH = 8;
/** Stricter on luck than a week's report, since some thirty figures are tried; but a small lasting change counts. */
const LEAST = {deviations: 2, worth: 0.3, mistakes: 0.2};
const MOST_LINES = 4;

/** Null with too few games to tell. A habit that a focus has just `mended` is not called worse for the games before it. */
export function trendsOf(
  games: readonly CoachGame[],
  mended: readonly HabitKind[] = [],
): Trends | null {
  const newer = Math.min(NEWER_GAMES, games.length >> 1);
  if (newer < MIN_GAMES_EACH) {
    return null;
  }
  return {
    games: newer,
    earlierGames: games.length - newer,
    moved: changesBetween(games.slice(0, newer), games.slice(newer), LEAST)
      .filter(
        ({size, habit}) => size > 0 || !habit || !mended.includes(habit.kind),
      )
      .slice(0, MOST_LINES)
      .map(({line, size}) => ({line, isBetter: size > 0})),
  };
}
