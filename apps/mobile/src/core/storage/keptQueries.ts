import {
  Coach,
  Entitlement,
  GameFollowUp,
  Goal,
  HeroCatalog,
  HeroInfo,
  MatchDetail,
  MatchRow,
  Meta,
  Review,
  Stats,
  User,
} from '@gma/contract';
import {partialMatchKey, type QueryKey} from '@tanstack/react-query';
import {z, type ZodType} from 'zod';

const MOST_MATCH_ROWS = 1_000;

const MatchCacheSchema = z.object({
  matches: z.array(MatchRow),
  /** Where to read on. After the last page it still points at that page, which a backfill can lengthen. */
  cursor: z.string().nullable(),
  complete: z.boolean(),
});
/** The newest games, without gaps, as far back as has been read. */
export type MatchCache = z.infer<typeof MatchCacheSchema>;

interface Kind {
  /** How its query keys begin. */
  prefix: QueryKey;
  schema: ZodType;
  /** One of many, of which those read longest ago go when the cache is full. */
  isDetail?: true;
  /** What to store of it, where that is not all. */
  trim?(data: unknown): unknown;
}

/** All that is kept for reading offline. The first that fits a key counts. */
const KINDS: Kind[] = [
  {prefix: ['me'], schema: User},
  {prefix: ['billing'], schema: Entitlement},
  {
    prefix: ['heroes'],
    schema: z.record(z.string(), HeroCatalog.shape.heroes.element),
  },
  {
    prefix: ['matches', 'list'],
    schema: MatchCacheSchema,
    // With no cursor, the next launch's first page replaces these rows rather than joining them.
    trim: ({matches, complete}: MatchCache): MatchCache => ({
      matches: matches.slice(0, MOST_MATCH_ROWS),
      cursor: null,
      complete: complete && matches.length <= MOST_MATCH_ROWS,
    }),
  },
  {prefix: ['matches', 'detail'], schema: MatchDetail, isDetail: true},
  {prefix: ['reviews'], schema: Review, isDetail: true},
  {prefix: ['stats'], schema: Stats},
  {prefix: ['meta', 'bracket'], schema: Meta},
  {prefix: ['meta', 'hero'], schema: HeroInfo, isDetail: true},
  {prefix: ['coach', 'game'], schema: GameFollowUp, isDetail: true},
  {prefix: ['coach'], schema: Coach},
  {prefix: ['goals'], schema: z.array(Goal)},
];

export function keptKindOf(key: QueryKey): Kind | undefined {
  return KINDS.find(({prefix}) => partialMatchKey(key, prefix));
}
