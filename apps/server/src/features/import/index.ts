import {ImportStatus} from '@gma/contract';
import {MINUTE_MS} from '../../core/clock';
import type {Feature} from '../../core/feature';
import {releaseImportHold} from '../auth/deletedPlayers';
import {lockCaller} from '../auth/userLocks';
import {backfill, resumeBackfills} from './backfill';
import {followMatchStream, readMatchStream} from './matchStream';
import {
  checkHistory,
  pollHistory,
  requestHistoryCheck,
  startDuePolls,
} from './historyChecks';
import {checkReplay, startDueReplayChecks} from './replays';
import {retrySetAside, startDueRetries} from './retries';
import {importStatus} from './status';

const REFRESHES_PER_MINUTE = 20;

export const importFeature: Feature = {
  name: 'import',
  jobs: [
    checkHistory,
    pollHistory,
    readMatchStream,
    backfill,
    retrySetAside,
    checkReplay,
  ],
  sweeps: [
    followMatchStream,
    startDuePolls,
    resumeBackfills,
    startDueRetries,
    startDueReplayChecks,
  ],
  routes(api, ctx) {
    const response = {200: ImportStatus};

    api.post(
      '/import/refresh',
      {
        // A refresh goes before all other calls, so one caller could spend every player's budget.
        config: {
          rateLimit:
            ctx.source.callsPerDay === undefined
              ? undefined
              : {
                  max: REFRESHES_PER_MINUTE,
                  timeWindow: MINUTE_MS,
                  keyGenerator: ({caller}) => caller.id,
                },
        },
        schema: {summary: 'Look for new games now', response},
      },
      async ({caller}) => {
        await ctx.db.transaction(async tx => {
          await releaseImportHold(ctx, tx, await lockCaller(tx, caller.id));
          await requestHistoryCheck(ctx, tx, caller.id);
        });
        return importStatus(ctx, caller.id);
      },
    );

    api.get(
      '/import',
      {schema: {summary: 'Progress of the import', response}},
      ({caller}) => importStatus(ctx, caller.id),
    );
  },
};
