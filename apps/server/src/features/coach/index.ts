import {Coach} from '@gma/contract';
import {and, eq, or, sql} from 'drizzle-orm';
import type {Feature} from '../../core/feature';
import {sendJson} from '../../core/http';
import {timeZoneChanged, userSignedIn} from '../auth/hooks';
import {goalsChanged} from '../goals/hooks';
import {onGamesChanged} from '../import/gamesChanged';
import {importFinished} from '../import/hooks';
import {rebaseOpenFocus} from './rebase';
import {coachings} from './tables';
import {coachingOf, outdateViews, readView, writeView} from './view';

export const coachFeature: Feature = {
  name: 'coach',
  hooks: [
    userSignedIn.subscribe(async (ctx, tx, {user}) => {
      await coachingOf(ctx, tx, user);
    }),
    timeZoneChanged.subscribe((_ctx, tx, {user}) =>
      outdateViews(tx, [user.id]),
    ),
    goalsChanged.subscribe((_ctx, tx, {userId}) => outdateViews(tx, [userId])),
    ...onGamesChanged((tx, userIds) =>
      outdateViews(tx, userIds, {hasNewGames: true}),
    ),
    rebaseOpenFocus,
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
  },
};
