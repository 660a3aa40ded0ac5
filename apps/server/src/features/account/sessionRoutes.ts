import {parsePlayerId, Session, SessionRequest} from '@gma/contract';
import type {Context} from '../../core/context';
import {badRequest, PUBLIC, type Api} from '../../core/http';
import {openSession} from '../auth/sessions';
import {redeemCode} from '../auth/signInCodes';
import {closeAllSessions, closeSession} from '../auth/signOut';
import {knownTimeZone} from '../auth/users';
import {describeUser} from './describeUser';

export function sessionRoutes(api: Api, ctx: Context): void {
  api.post(
    '/session',
    {
      config: PUBLIC,
      schema: {
        summary: 'Exchange a sign-in code for a session token',
        body: SessionRequest,
        response: {200: Session},
      },
    },
    // A zone that we do not know must not lock a phone out; PATCH /me reports it.
    async ({body}) => {
      const {token, userId} = await openSession(
        ctx,
        await provenAccount(ctx, body),
        knownTimeZone(body.timeZone ?? ''),
      );
      return {token, user: await describeUser(ctx, userId)};
    },
  );

  api.delete(
    '/session',
    {schema: {summary: 'Sign this device out'}},
    async ({caller}, reply) => {
      await closeSession(ctx, caller);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/sessions',
    {
      schema: {
        summary:
          'Sign out every device, this one too, and unpair the companion',
      },
    },
    async ({caller}, reply) => {
      await closeAllSessions(ctx, caller.id);
      return reply.status(204).send();
    },
  );
}

async function provenAccount(
  ctx: Context,
  {code, verifier = '', playerId}: SessionRequest,
): Promise<number> {
  if (code !== undefined) {
    return redeemCode(ctx, code, verifier);
  }
  if (playerId !== undefined && ctx.config.isLocal) {
    return parsePlayerId(playerId);
  }
  throw badRequest(
    ctx.config.isLocal
      ? 'Send a code with its verifier, or a playerId.'
      : 'Send the code from Steam sign-in, with its verifier.',
  );
}
