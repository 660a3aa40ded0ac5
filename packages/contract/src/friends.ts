import {z} from 'zod';
import {MatchDetail, MatchRow} from './matches';

export const MAX_FRIENDS = 200;

/** Body of `POST /friends`: an account ID, a SteamID64 or a profile link. `parsePlayerId` refuses the rest, in the player's words. */
export const FriendRequest = z.object({
  playerId: z.union([z.string(), z.int()]),
});

/** Body of `PATCH /friends/:playerId`. */
export const FriendChange = z.object({notify: z.boolean()});

const Profile = z.object({displayName: z.string(), avatarUrl: z.string()});

export const Friend = Profile.extend({
  friendPlayerId: z.string(),
  notify: z.boolean(),
  /** They have switched public match data off since they were followed. */
  private: z.boolean(),
  lastGame: MatchRow.nullable(),
});
export type Friend = z.infer<typeof Friend>;

/** Reply of `GET /friends`, by name. */
export const FriendList = z.object({friends: z.array(Friend)});
export type FriendList = z.infer<typeof FriendList>;

/** Reply of `GET /friends/teammates`: recent teammates who can be followed. */
export const TeammateList = z.object({
  teammates: z.array(
    Profile.extend({playerId: z.string(), gamesTogether: z.int()}),
  ),
});
export type TeammateList = z.infer<typeof TeammateList>;

/** Reply of `GET /friends/:playerId/matches/:matchId`. A friend's review is their own, so `review` is null. */
export const FriendGame = Profile.extend({match: MatchDetail});
export type FriendGame = z.infer<typeof FriendGame>;
