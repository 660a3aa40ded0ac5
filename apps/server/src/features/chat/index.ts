import {Readable} from 'node:stream';
import {ChatQuestion, ChatThread} from '@gma/contract';
import {z} from 'zod';
import type {Feature} from '../../core/feature';
import {chatSettings, spoken} from './speaking';
import {recordQuestion, threadOf} from './thread';

const params = z.object({id: z.guid()});

export const chatFeature: Feature = {
  name: 'chat',
  start: ctx => void chatSettings(ctx),
  routes(api, ctx) {
    api.get(
      '/reviews/:id/chat',
      {
        schema: {
          summary:
            "A review's chat, its starter questions and the questions left",
          params,
          response: {200: ChatThread},
        },
      },
      request => threadOf(ctx, request.caller, request.params.id),
    );

    api.post(
      '/reviews/:id/chat',
      {
        // Compression would hold the words back.
        compress: false,
        schema: {
          summary:
            "Ask the coach; the answer is chunked plain text. 403 after a free player's five questions",
          params,
          body: ChatQuestion,
        },
      },
      async (request, reply) => {
        const {text} = request.body;
        const answer = await recordQuestion(
          ctx,
          request.caller.id,
          request.params.id,
          text,
        );
        return reply
          .type('text/plain; charset=utf-8')
          .headers({
            'cache-control': 'no-store',
            'x-accel-buffering': 'no',
            'x-content-type-options': 'nosniff',
          })
          .send(Readable.from(spoken(ctx, text, answer)));
      },
    );
  },
};
