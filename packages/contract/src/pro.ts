import {z} from 'zod';
import {Timestamp} from './common';
import {DataStatus} from './meta';

export const ProKind = z.enum(['league', 'team', 'player', 'liveGame']);
export type ProKind = z.infer<typeof ProKind>;

const Named = z.object({id: z.string(), name: z.string()});

export const ProEntity = z.discriminatedUnion('kind', [
  Named.extend({
    kind: z.literal('league'),
    data: z.object({
      isPremium: z.boolean(),
      recentGames: z.int(),
      lastPlayedAt: Timestamp,
    }),
  }),
  Named.extend({
    kind: z.literal('team'),
    data: z.object({
      rating: z.int(),
      wins: z.int(),
      losses: z.int(),
      logoUrl: z.string().nullable(),
    }),
  }),
  Named.extend({
    kind: z.literal('player'),
    data: z.object({team: z.string(), countryCode: z.string().nullable()}),
  }),
  Named.extend({
    kind: z.literal('liveGame'),
    data: z.object({
      radiant: z.string(),
      dire: z.string(),
      radiantScore: z.int(),
      direScore: z.int(),
      /** Negative before the horn. */
      gameTimeSec: z.int(),
    }),
  }),
]);
export type ProEntity = z.infer<typeof ProEntity>;

/** Reply of `GET /pro/:kind`. */
export const ProList = DataStatus.extend({entities: z.array(ProEntity)});
export type ProList = z.infer<typeof ProList>;
