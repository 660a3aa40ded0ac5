import {
  Coach,
  Entitlement,
  GameFollowUp,
  Goal,
  HeroCatalog,
  HeroInfo,
  MatchDetail,
  MatchPage,
  Meta,
  ProList,
  Review,
  Stats,
  User,
} from '@gma/contract';
import {partialMatchKey, type QueryKey} from '@tanstack/react-query';
import {z, type ZodType} from 'zod';

const MOST_MATCH_PAGES = 5;

const MatchPages = z.object({
  pages: z.array(MatchPage),
  pageParams: z.array(z.string()),
});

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
    schema: MatchPages,
    trim: ({pages, pageParams}: z.infer<typeof MatchPages>) => ({
      pages: pages.slice(0, MOST_MATCH_PAGES),
      pageParams: pageParams.slice(0, MOST_MATCH_PAGES),
    }),
  },
  {prefix: ['matches', 'detail'], schema: MatchDetail, isDetail: true},
  {prefix: ['reviews'], schema: Review, isDetail: true},
  {prefix: ['stats'], schema: Stats},
  {prefix: ['meta', 'bracket'], schema: Meta},
  {prefix: ['meta', 'hero'], schema: HeroInfo, isDetail: true},
  // Live games are left out: an old score would mislead.
  {prefix: ['pro', 'league'], schema: ProList},
  {prefix: ['pro', 'team'], schema: ProList},
  {prefix: ['pro', 'player'], schema: ProList},
  {prefix: ['coach', 'game'], schema: GameFollowUp, isDetail: true},
  {prefix: ['coach'], schema: Coach},
  {prefix: ['goals'], schema: z.array(Goal)},
];

export function keptKindOf(key: QueryKey): Kind | undefined {
  return KINDS.find(({prefix}) => partialMatchKey(key, prefix));
}
