import {Coach, GameFollowUp, MatchId} from '@gma/contract';
import {and, eq, or, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {Feature} from '../../core/feature';
import {sendJson} from '../../core/http';
import {timeZoneChanged, userSignedIn} from '../auth/hooks';
import {gamesImported, importFinished, timelineArrived} from '../import/hooks';
import {followUpOn} from './followUp';
import {coachings} from './tables';
import {coachingOf, outdateViews, readView, writeView} from './view';

const NEW_GAMES = {hasNewGames: true};

export const coachFeature: Feature = {
  name: 'coach',
  hooks: [
    userSignedIn.subscribe(async (ctx, tx, {user}) => {
      await coachingOf(ctx, tx, user);
    }),
    timeZoneChanged.subscribe((_ctx, tx, {user}) =>
      outdateViews(tx, [user.id]),
    ),
    gamesImported.subscribe((_ctx, tx, {user}) =>
      outdateViews(tx, [user.id], NEW_GAMES),
    ),
    timelineArrived.subscribe((_ctx, tx, {games}) =>
      outdateViews(
        tx,
        games.map(game => game.userId),
        NEW_GAMES,
      ),
    ),
    // Once for a whole import, and not at all for a poll that found nothing.
    importFinished.subscribe(async (ctx, tx, {user}) => {
      const [changed] = await tx
        .select()
        .from(coachings)
        .where(
          and(
            eq(coachings.userId, user.id),
            or(
              eq(coachings.hasNewGames, true),
              sql`${coachings.bracket} is distinct from ${user.bracket}`,
            ),
          ),
        );
      if (changed) {
        await writeView(ctx, tx, user, changed);
      }
    }),
  ],
  routes(api, ctx) {
    api.get(
      '/coach',
      {
        schema: {
          summary: 'The coach score, the weekly focus and the patterns',
          response: {200: Coach},
        },
      },
      async ({caller}, reply) =>
        sendJson(reply, await readView(ctx, caller.id)),
    );

    api.get(
      '/coach/games/:matchId',
      {
        schema: {
          summary:
            'How one game did against the weekly focus, and a goal for a habit',
          params: z.object({matchId: z.coerce.number().pipe(MatchId)}),
          querystring: z.object({habit: z.string().optional()}),
          response: {200: GameFollowUp},
        },
      },
      ({caller, params, query}) =>
        followUpOn(ctx.db, caller.id, params.matchId, query.habit),
    );
  },
};
