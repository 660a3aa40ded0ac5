import {
  parsePlayerId,
  Session,
  SessionRequest,
  User,
  UserChange,
} from '@gma/contract';
import type {Context} from '../../core/context';
import type {Feature} from '../../core/feature';
import {badRequest, PUBLIC} from '../../core/http';
import {closeSession, openSession} from './sessions';
import {dropExpiredCodes, redeemCode} from './signInCodes';
import {
  describeUser,
  knownTimeZone,
  lockCaller,
  requireTimeZone,
  setTimeZone,
} from './users';

export const authFeature: Feature = {
  name: 'auth',
  sweeps: [dropExpiredCodes],
  routes(api, ctx) {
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
      async ({body}) =>
        openSession(
          ctx,
          await provenAccount(ctx, body),
          knownTimeZone(body.timeZone ?? ''),
        ),
    );

    api.delete(
      '/session',
      {schema: {summary: 'Sign this device out'}},
      async ({caller}, reply) => {
        await closeSession(ctx, caller);
        return reply.status(204).send();
      },
    );

    api.get(
      '/me',
      {schema: {summary: 'The signed-in user', response: {200: User}}},
      ({caller}) => describeUser(ctx, caller.id),
    );

    api.patch(
      '/me',
      {
        schema: {
          summary: 'Change the time zone',
          body: UserChange,
          response: {200: User},
        },
      },
      async ({caller, body}) => {
        const timeZone = requireTimeZone(body.timeZone);
        await ctx.db.transaction(async tx =>
          setTimeZone(ctx, tx, await lockCaller(tx, caller.id), timeZone),
        );
        return describeUser(ctx, caller.id);
      },
    );
  },
};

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
