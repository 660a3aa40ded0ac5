import {z} from 'zod';
import {UpstreamName} from '../upstream';

// What is read of Steam's and the match-data server's replies. Matches go whole to `readMatch`.

const Id = z.int().positive();
const Name = UpstreamName.catch('');
const Avatar = z.url({protocol: /^https$/}).catch('');
const Seats = z
  .array(z.looseObject({account_id: z.int().nullish(), player_slot: z.int()}))
  .catch([]);

export const STEAM_HISTORY = '/IDOTA2Match_570/GetMatchHistory/V001';

const STEAM_OK = 1;
export const STEAM_NOT_EXPOSED = 15;

export const SteamHistory = z.object({
  result: z.discriminatedUnion('status', [
    z.object({status: z.literal(STEAM_NOT_EXPOSED)}),
    z.object({
      status: z.literal(STEAM_OK),
      results_remaining: z.int(),
      matches: z.array(
        z.object({
          match_id: Id,
          match_seq_num: Id,
          start_time: z.int(),
          players: Seats,
        }),
      ),
    }),
  ]),
});

/** "Error retrieving match data", which Steam gives for some numbers every time. */
export const STEAM_BAD_MATCH = 2;

/** A bad field costs only its own row. */
export const SteamSequence = z.object({
  result: z.discriminatedUnion('status', [
    z.object({status: z.literal(STEAM_BAD_MATCH)}),
    z.object({
      status: z.literal(STEAM_OK),
      matches: z
        .array(
          z
            .looseObject({
              match_id: z.int().catch(0),
              match_seq_num: Id.catch(0),
              start_time: z.int().catch(0),
              duration: z.int().catch(0),
              players: Seats,
            })
            .nullable()
            .catch(null),
        )
        .transform(rows => rows.filter(row => row !== null)),
    }),
  ]),
});

export const SteamSummaries = z.object({
  response: z.object({
    players: z.array(z.object({personaname: Name, avatarfull: Avatar})),
  }),
});

export const ServerPlayer = z.object({
  profile: z.object({
    personaname: Name,
    avatarfull: Avatar,
    fh_unavailable: z.boolean().nullish(),
  }),
  rank_tier: z.int().nullable().catch(null),
});

export const ServerHistory = z.array(
  z.object({match_id: Id, player_slot: z.int(), start_time: z.int().catch(0)}),
);

export const ServerMatch = z.looseObject({match_id: Id});

export const Accepted = z.object({});
