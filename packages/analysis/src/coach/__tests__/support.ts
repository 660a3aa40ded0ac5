import type {CoachGame} from '../games';

export const HOUR_MS = 3_600_000;

/** Games in the order played, three hours apart from hour `from`; returned newest first. */
export function played(changes: Partial<CoachGame>[], from = 0): CoachGame[] {
  return changes
    .map((change, index): CoachGame => ({
      matchId: 1 + from + 3 * index,
      startedAt: (from + 3 * index) * HOUR_MS,
      durationSec: 2400,
      queue: 'ranked',
      result: index % 2 ? 'win' : 'loss',
      hero: 8,
      position: 1,
      kills: 5,
      deaths: 6,
      assists: 10,
      gpm: 500,
      imp: 0,
      abandoned: false,
      habits: {},
      ...change,
    }))
    .reverse();
}

export const times = <T>(count: number, entry: T) =>
  Array.from({length: count}, () => entry);

/** A reading of a count, each one beyond the peers' costing `worth` points. */
export const count = (value: number, expected: number, worth = 8) => ({
  value,
  expected,
  present: value - expected >= 0.6,
  cost: worth * (value - expected),
  moments: times(value, 900),
});

export const amount = (value: number, expected: number, worth = 0.3) => ({
  value,
  expected,
  present: value < 0.9 * expected,
  cost: worth * (expected - value),
  moments: [],
});

export const recordOf = (games: CoachGame[], goals = []) => ({
  games,
  goals,
  bracket: 4,
});
