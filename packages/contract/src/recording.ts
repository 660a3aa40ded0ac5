import {z} from 'zod';
import {MatchId} from './game';

/** All of one game's parts together, as JSON. */
export const RECORDING_LIMIT_BYTES = 30_000;
export const RECORDING_LIMITS = {deaths: 60, samples: 720} as const;
const MOST_SECONDS = 24;

const ClockSec = z.int().min(-3600).max(86_400);
const Gold = z.int().min(0).max(1_000_000);
const Percent = z.int().min(0).max(100);
/** On OpenDota's grid. */
const Coordinate = z.int().min(0).max(256);
/** To the nearest living ally, in hundreds of game units. Null with none on the minimap. */
const AllyDistance = z.int().min(0).max(500).nullable();

/** A letter for each entry of `clock`. */
const letters = (allowed: string): z.ZodString =>
  z.string().regex(new RegExp(`^[${allowed}]{1,${MOST_SECONDS}}$`));
/** By Valve's name, without `item_`: `r` ready, `c` on cooldown, `m` short of mana, `-` not at hand. */
const Readiness = z.record(z.string().regex(/^\w{1,60}$/), letters('rcm-'));

export const HeroState = z.enum([
  'stunned',
  'hexed',
  'silenced',
  'muted',
  'immune',
]);
export type HeroState = z.infer<typeof HeroState>;

const RecordedSight = z.object({
  /** The minimap has come without a gap since then. */
  sinceSec: ClockSec,
  ally: z.array(AllyDistance).max(MOST_SECONDS),
  enemies: z
    .array(
      z.object({
        heroId: z.int().min(1).max(9999),
        /** As of the first entry of `clock`. */
        lastSeenSec: ClockSec,
        /** `n` near the player, `s` seen elsewhere, `d` dead, `-` out of sight. */
        seen: letters('nsd-'),
      }),
    )
    .max(10),
});

/** The seconds before a death, in columns. The last entry of each is the death itself. */
export const RecordedDeath = z
  .object({
    x: Coordinate,
    y: Coordinate,
    /** The feed broke off just before the first entry. */
    followsGap: z.boolean(),
    clock: z.array(ClockSec).min(1).max(MOST_SECONDS),
    health: z.array(Percent).max(MOST_SECONDS),
    mana: z.array(Percent).max(MOST_SECONDS),
    states: z.partialRecord(HeroState, letters('01')),
    spells: Readiness,
    items: Readiness,
    /** While still alive, since a death brings a free one. */
    hadScroll: z.boolean(),
    gold: Gold,
    /** Null while buyback was on cooldown. */
    buybackCost: Gold.nullable(),
    /** Null where the feed has no minimap. */
    sight: RecordedSight.nullable(),
  })
  .refine(
    ({clock, health, mana}) =>
      health.length === clock.length &&
      mana.length === clock.length &&
      clock.every((sec, index) => sec >= (clock[index - 1] ?? sec)),
    'expected a health and a mana for each second, in time order',
  );
export type RecordedDeath = z.infer<typeof RecordedDeath>;

/** The living hero, about every 15 s. */
export const PathSample = z.tuple([
  ClockSec,
  Coordinate,
  Coordinate,
  Gold.describe('unspent gold'),
  Gold.describe('the cost of buyback'),
  z
    .string()
    .regex(/^t?f?$/)
    .describe('t: can teleport; f: a finished inventory'),
  AllyDistance,
  z.int().min(0).max(5).nullable().describe('enemies missing'),
]);
export type PathSample = z.infer<typeof PathSample>;

/** Body of `POST /recordings`: one game, or the part of it since the last one sent. */
export const Recording = z.object({
  matchId: MatchId,
  heroId: z.int().min(1).max(9999),
  deaths: z.array(RecordedDeath).max(RECORDING_LIMITS.deaths),
  path: z.array(PathSample).max(RECORDING_LIMITS.samples),
});
export type Recording = z.infer<typeof Recording>;

/** Reply of `GET /recordings/demo`. Null unless the user's games are simulated. */
export const DemoGame = z.object({
  game: z.object({matchId: MatchId, player: z.int().min(0).max(9)}).nullable(),
});
export type DemoGame = z.infer<typeof DemoGame>;
