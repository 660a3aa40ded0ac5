import {Review, ReviewRequest} from '@gma/contract';
import {z} from 'zod';
import type {Feature} from '../../core/feature';
import {sendJson} from '../../core/http';
import {outdateOnRefetch} from './content';
import {deleteReviews} from './deleteReviews';
import {readReview, toReview} from './queries';
import {
  requestReview,
  reviewRecordedGame,
  reviewSubscribersNewGames,
} from './requests';
import {rewriteWithTimeline, startDueReviews, writeReview} from './writing';

export const reviewsFeature: Feature = {
  name: 'reviews',
  jobs: [writeReview],
  sweeps: [startDueReviews],
  hooks: [
    reviewSubscribersNewGames,
    reviewRecordedGame,
    rewriteWithTimeline,
    outdateOnRefetch,
    deleteReviews,
  ],
  routes(api, ctx) {
    api.post(
      '/reviews',
      {
        schema: {
          summary: 'Ask for the review of a game; 403 when the quota is spent',
          body: ReviewRequest,
          response: {200: Review},
        },
      },
      async ({caller, body}) =>
        toReview(await requestReview(ctx, caller.id, body.matchId)),
    );

    api.get(
      '/reviews/:id',
      {
        schema: {
          summary: 'One review: pending, ready or failed',
          params: z.object({id: z.guid()}),
          response: {200: Review},
        },
      },
      async ({caller, params}, reply) =>
        sendJson(
          reply,
          JSON.stringify(toReview(await readReview(ctx, caller.id, params.id))),
        ),
    );
  },
};
