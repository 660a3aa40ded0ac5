import {parsePlayerId, PlayerIdError, SignInStart} from '@gma/contract';
import type {FastifyReply} from 'fastify';
import {z} from 'zod';
import type {Context} from '../../core/context';
import {PUBLIC, type Api} from '../../core/http';
import {issueCode, returnLink} from '../auth/signInCodes';
import {PICK_PATH, signInPage, type Mistyped} from './signInPage';

const NO_SCRIPTS_OR_FRAMES =
  "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

export function signInRoutes(api: Api, ctx: Context): void {
  async function showPage(
    reply: FastifyReply,
    start: SignInStart,
    mistyped?: Mistyped,
  ): Promise<FastifyReply> {
    const players = (await ctx.source.players?.()) ?? [];
    return reply
      .status(mistyped ? 400 : 200)
      .type('text/html; charset=utf-8')
      .header('content-security-policy', NO_SCRIPTS_OR_FRAMES)
      .send(signInPage(start, players, mistyped));
  }

  api.get(
    '/auth/start',
    {
      config: PUBLIC,
      schema: {
        summary: "The page that stands in for Steam's sign-in",
        querystring: SignInStart,
      },
    },
    ({query}, reply) => showPage(reply, query),
  );

  api.get(
    PICK_PATH,
    {
      config: PUBLIC,
      schema: {
        hide: true,
        querystring: SignInStart.extend({player: z.string().max(200)}),
      },
    },
    async ({query}, reply) => {
      try {
        const code = await issueCode(ctx, query, parsePlayerId(query.player));
        return reply.redirect(returnLink(query, {code}));
      } catch (error) {
        if (!(error instanceof PlayerIdError)) {
          throw error;
        }
        return showPage(reply, query, {
          typed: query.player,
          problem: error.message,
        });
      }
    },
  );
}
