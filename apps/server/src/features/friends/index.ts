import {
  Friend,
  FriendChange,
  FriendGame,
  FriendList,
  FriendRequest,
  MatchId,
  parsePlayerId,
  TeammateList,
} from '@gma/contract';
import {z} from 'zod';
import type {Feature} from '../../core/feature';
import {ApiError} from '../../core/http';
import {matchDetail} from '../history/detail';
import {follow, followed, isFollow, unfollow} from './following';
import {lockFollowers} from './lockFollowers';
import {describeFriend, friendsOf, teammatesOf} from './queries';
import {follows} from './tables';

const FriendPath = z.object({playerId: z.string()});

export const friendsFeature: Feature = {
  name: 'friends',
  hooks: [lockFollowers],
  routes(api, ctx) {
    const {db} = ctx;

    api.get(
      '/friends',
      {
        schema: {
          summary: 'The players whom the user follows, with their last games',
          response: {200: FriendList},
        },
      },
      async ({caller}) => ({friends: await friendsOf(db, caller.id)}),
    );

    api.get(
      '/friends/teammates',
      {
        schema: {
          summary: 'Recent teammates who can be followed',
          response: {200: TeammateList},
        },
      },
      async ({caller}) => ({teammates: await teammatesOf(db, caller.id)}),
    );

    api.post(
      '/friends',
      {
        schema: {
          summary: 'Follow a signed-in player',
          body: FriendRequest,
          response: {200: Friend},
        },
      },
      async ({caller, body}) =>
        describeFriend(
          db,
          caller.id,
          await follow(ctx, caller, parsePlayerId(body.playerId)),
        ),
    );

    api.patch(
      '/friends/:playerId',
      {
        schema: {
          summary: "Switch one friend's notifications on or off",
          params: FriendPath,
          body: FriendChange,
          response: {200: Friend},
        },
      },
      async ({caller, params, body}) => {
        const accountId = parsePlayerId(params.playerId);
        const friend = await followed(db, caller.id, accountId);
        await db
          .update(follows)
          .set(body)
          .where(isFollow(caller.id, friend.id));
        return describeFriend(db, caller.id, friend.id);
      },
    );

    api.delete(
      '/friends/:playerId',
      {schema: {summary: 'Stop following a player', params: FriendPath}},
      async ({caller, params}, reply) => {
        await unfollow(ctx, caller.id, parsePlayerId(params.playerId));
        return reply.status(204).send();
      },
    );

    api.get(
      '/friends/:playerId/matches/:matchId',
      {
        schema: {
          summary: "A friend's game, as its public match shows it",
          params: FriendPath.extend({matchId: z.coerce.number().pipe(MatchId)}),
          response: {200: FriendGame},
        },
      },
      async ({caller, params}) => {
        const accountId = parsePlayerId(params.playerId);
        const friend = await followed(db, caller.id, accountId);
        if (friend.isPrivate) {
          throw new ApiError(
            404,
            'not_found',
            `${friend.displayName} has switched off public match data, so their games are hidden.`,
          );
        }
        const match = await matchDetail(ctx, friend.id, params.matchId);
        return {
          displayName: friend.displayName,
          avatarUrl: friend.avatarUrl,
          match: {...match, review: null},
        };
      },
    );
  },
};
