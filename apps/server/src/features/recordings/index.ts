import {DemoGame, Recording, RECORDING_LIMIT_BYTES} from '@gma/contract';
import type {Feature} from '../../core/feature';
import {PUBLIC} from '../../core/http';
import {sessionOfCompanion} from '../live/pairing';
import {receiveRecording} from './receive';
import {demoGameOf, recordSampleGame} from './simulated';
import {keepSummariesRecorded} from './summaries';

/** Its hooks change games' summaries, so it comes before every feature that reads them. */
export const recordingsFeature: Feature = {
  name: 'recordings',
  hooks: [recordSampleGame, ...keepSummariesRecorded],
  routes(api, ctx) {
    api.post(
      '/recordings',
      {
        config: PUBLIC,
        bodyLimit: RECORDING_LIMIT_BYTES,
        schema: {
          summary:
            "A game's recording, or a further part of it; the pairing token is the bearer",
          body: Recording,
        },
      },
      async ({headers, body}, reply) => {
        const {userId} = await sessionOfCompanion(ctx, headers.authorization);
        await receiveRecording(ctx, userId, body);
        return reply.status(204).send();
      },
    );

    api.get(
      '/recordings/demo',
      {
        config: PUBLIC,
        schema: {
          summary:
            "A simulated game for the companion's demo; the pairing token is the bearer",
          response: {200: DemoGame},
        },
      },
      async ({headers}) => {
        const {userId} = await sessionOfCompanion(ctx, headers.authorization);
        return {game: await demoGameOf(ctx, userId)};
      },
    );
  },
};
