import {FeedDigest, PairingClaim, PairingGrant} from '@gma/contract';
import type {Context} from '../../core/context';
import {PUBLIC, type Api} from '../../core/http';
import {takeDigest} from './feed';
import {claimCode, sessionOfCompanion} from './pairing';

const DIGEST_LIMIT_BYTES = 8 * 1024;

/** A companion has a pairing token, not a session, and no route gives it anything to read. */
export function companionRoutes(api: Api, ctx: Context): void {
  api.post(
    '/live/companion',
    {
      config: PUBLIC,
      schema: {
        summary: 'Trade a pair code for a pairing token',
        body: PairingClaim,
        response: {200: PairingGrant},
      },
    },
    async ({body, ip}) => ({token: await claimCode(ctx, body.code, ip)}),
  );

  api.get(
    '/live/companion',
    {
      config: PUBLIC,
      schema: {summary: 'Check the pairing token, given as the bearer'},
    },
    async ({headers}, reply) => {
      await sessionOfCompanion(ctx, headers.authorization);
      return reply.status(204).send();
    },
  );

  api.post(
    '/live/feed',
    {
      config: PUBLIC,
      bodyLimit: DIGEST_LIMIT_BYTES,
      // One comes each second from every game.
      logLevel: 'warn',
      schema: {
        summary: "A digest of the game's feed; the pairing token is the bearer",
        body: FeedDigest,
      },
    },
    async ({headers, body}, reply) => {
      const session = await sessionOfCompanion(ctx, headers.authorization);
      await takeDigest(ctx, session, body);
      return reply.status(204).send();
    },
  );
}
