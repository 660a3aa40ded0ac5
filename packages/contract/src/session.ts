import {z} from 'zod';
import {Timestamp} from './common';
import {Bracket} from './game';

export const Plan = z.enum(['free', 'pro', 'ultimate']);
export type Plan = z.infer<typeof Plan>;

export const FREE_REVIEWS_PER_MONTH = 3;

/** Reply of `GET /me`. */
export const User = z.object({
  id: z.uuid(),
  playerId: z.string(),
  displayName: z.string(),
  avatarUrl: z.string(),
  /** Null for an unranked player. */
  bracket: Bracket.nullable(),
  plan: Plan,
  trialUsed: z.boolean(),
  reviewsUsedThisMonth: z.int(),
  quotaResetAt: Timestamp,
  createdAt: Timestamp,
  timeZone: z.string(),
  /** True when this player's matches come from the simulator. */
  simulated: z.boolean(),
  /** They deleted their data, so the app calls `POST /import/refresh` only when they ask. */
  importOnHold: z.boolean().default(false),
});
export type User = z.infer<typeof User>;

/** The link that a phone's sign-in returns to. */
export const APP_SIGN_IN_LINK = 'gma://sign-in';
/** The path that the browser build's sign-in returns to, on the backend's origin. */
export const WEB_SIGN_IN_PATH = '/signed-in';

/**
 * Query of `GET /auth/start`, the page that the app opens in a browser session.
 * It ends in a redirect to the app with `?code=`, or with `?error=`.
 */
export const SignInStart = z.object({
  /** SHA-256, in lower-case hex, of a secret that only this app knows. */
  challenge: z.string().regex(/^[0-9a-f]{64}$/),
  client: z.enum(['phone', 'web']),
});
export type SignInStart = z.infer<typeof SignInStart>;

/** Body of `POST /session`: a code with the secret behind its challenge, or in local mode a player ID. */
export const SessionRequest = z.object({
  code: z.string().max(200).optional(),
  verifier: z.string().max(200).optional(),
  playerId: z.union([z.string().max(200), z.int()]).optional(),
  timeZone: z.string().max(100).optional(),
});
export type SessionRequest = z.infer<typeof SessionRequest>;

export const Session = z.object({token: z.string(), user: User});
export type Session = z.infer<typeof Session>;

/** Body of `PATCH /me`. */
export const UserChange = z.object({timeZone: z.string().max(100)});
export type UserChange = z.infer<typeof UserChange>;
