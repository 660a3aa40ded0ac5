import {z} from 'zod';
import {Rate, Timestamp} from './common';
import {Bracket, Position} from './game';

export const FREE_META_HEROES = 10;

/**
 * `server`: read from the match-data server. `pending`: its first reply is still awaited.
 * `sample`: generated, in local mode without such a server. `none`: production without one.
 */
const DataSource = z.enum(['server', 'pending', 'sample', 'none']);

/** Where figures from outside came from, and when. */
export const DataStatus = z.object({
  source: DataSource,
  updatedAt: Timestamp.nullable(),
});
export type DataStatus = z.infer<typeof DataStatus>;

/** Without a bracket: the caller's own, or Archon for an unranked player. */
export const MetaQuery = z.object({
  bracket: z.coerce.number().pipe(Bracket).optional(),
});

export const HeroStat = z.object({
  heroId: z.int(),
  /** The bracket that the rates are from. */
  bracket: Bracket,
  patch: z.string(),
  winRate: Rate,
  /** The share of games that have this hero. */
  pickRate: Rate,
  /** Since the previous patch; null without a snapshot of it. */
  winRateDelta: z.number().nullable(),
  pickRateDelta: z.number().nullable(),
});
export type HeroStat = z.infer<typeof HeroStat>;

/** Reply of `GET /meta`. */
export const Meta = DataStatus.extend({
  patch: z.string(),
  /** The patch that the deltas are against, if there are any. */
  previousPatch: z.string().nullable(),
  /** The patch is under a week old, so the rates still hold games from before it. */
  patchIsNew: z.boolean(),
  /** As asked for. Where it has no games, the heroes are from the nearest one below. */
  bracket: Bracket,
  /** The highest win rate first. */
  heroes: z.array(HeroStat),
  /** How many more a subscriber sees. */
  lockedHeroes: z.int(),
});
export type Meta = z.infer<typeof Meta>;

const HeroAbility = z.object({
  name: z.string(),
  imageUrl: z.string().nullable(),
  description: z.string().nullable(),
  kind: z.enum(['active', 'passive', 'innate']),
  /** One for each level, or one for all; empty where there is none. */
  cooldownSec: z.array(z.number()),
  manaCost: z.array(z.number()),
});

const HeroInfoBuild = z.object({
  name: z.string(),
  position: Position,
  games: z.int(),
  /** Bought before the horn. The default is for what an app has cached from 0.2.0. */
  startingItems: z
    .array(
      z.object({
        name: z.string(),
        imageUrl: z.string().nullable(),
        count: z.int(),
      }),
    )
    .default([]),
  /** Item IDs of the boots and the big items, in the order usually bought. */
  items: z.array(z.int()),
  /** The same items, with their usual times and the share of games that had them. */
  timings: z.array(
    z.object({
      name: z.string(),
      imageUrl: z.string().nullable(),
      usualSec: z.number(),
      share: Rate,
    }),
  ),
  /** The skill most often maxed first. */
  firstSkill: z.string().nullable(),
});

const KitMatchups = z.array(z.object({heroId: z.int(), reason: z.string()}));

/** Reply of `GET /heroes/:id`. */
export const HeroInfo = z.object({
  heroId: z.int(),
  name: z.string(),
  imageUrl: z.string().nullable(),
  roles: z.array(z.string()),
  abilities: z.array(HeroAbility),
  /** By hero level, 10 first. */
  talents: z.array(z.object({level: z.int(), choices: z.array(z.string())})),
  /** True for a free player, whose builds and matchups are empty. */
  locked: z.boolean(),
  builds: z.array(HeroInfoBuild),
  /** The best first. `advantage` is in win-rate points, beyond both heroes' own strength. */
  matchups: z.array(
    z.object({heroId: z.int(), advantage: z.number(), games: z.int()}),
  ),
  /** Where `matchups` has few on a side: more that follow from the two kits, with a reason and no figure. */
  kitMatchups: z
    .object({best: KitMatchups, worst: KitMatchups})
    .default({best: [], worst: []}),
  /** The games behind builds and matchups. */
  source: z.string(),
});
export type HeroInfo = z.infer<typeof HeroInfo>;
