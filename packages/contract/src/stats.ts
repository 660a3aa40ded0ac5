import {z} from 'zod';
import {Rate, Tone} from './common';
import {Bracket, Position} from './game';

export const STATS_WINDOWS = [25, 50, 100] as const;
export const StatsWindow = z.literal(STATS_WINDOWS);
export type StatsWindow = z.infer<typeof StatsWindow>;

export const StatsQuery = z.object({
  window: z.coerce.number().pipe(StatsWindow).default(25),
});

export const StatName = z.enum(['winRate', 'imp', 'kda', 'gpm', 'deaths']);
export type StatName = z.infer<typeof StatName>;

const Comparison = z.object({
  median: z.number(),
  /** The player's figure less the median. */
  delta: z.number(),
  /** Neutral while luck alone would explain the delta. */
  tone: Tone,
});

const Tally = z.object({games: z.int(), wins: z.int(), winRate: Rate});

/** Reply of `GET /stats`. Without games, the figures and `peers` are null. */
export const Stats = z.object({
  window: StatsWindow,
  /** The true count, which is less than `window` for a short history. */
  games: z.int(),
  wins: z.int(),
  turboGames: z.int(),
  winRate: Rate.nullable(),
  imp: z.number().nullable(),
  /** (kills + assists) / max(1, deaths), over the window's totals. */
  kda: z.number().nullable(),
  gpm: z.number().nullable(),
  /** Per game. */
  deaths: z.number().nullable(),
  peers: z
    .object({
      bracket: Bracket.nullable(),
      /** `lobby` for an unranked player, and where the bracket's table is thin. */
      basis: z.enum(['bracket', 'lobby']),
      /** Scoreboard lines behind the medians: one for each player in each game. */
      samples: z.int(),
      comparisons: z.record(StatName, Comparison),
    })
    .nullable(),
  /** Oldest first: the win rate of each run of `formGames` games in the window. */
  form: z.array(Rate),
  formGames: z.int(),
  /** The positions played, in order. */
  roles: z.array(Tally.extend({position: Position})),
  /** The highest win rate first. */
  bestHeroes: z.array(Tally.extend({hero: z.int(), kda: z.number()})),
  /** With fewer games, a hero is not among the best. */
  bestHeroGames: z.int(),
});
export type Stats = z.infer<typeof Stats>;
