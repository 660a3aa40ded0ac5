import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {ImportStatus} from '@gma/contract';
import {SECOND_MS} from '@gma/server/clock';
import {startUpstreams} from '@gma/server/stand-ins';
import {clientOf} from '../client';
import {startBackend} from './backendProcess';

const PLAYER = 1;
const TOLD_WITHIN_MS = 45 * SECOND_MS;

/** The match-data server takes every call and answers none. A new player must hear of an outage, and get their game after it. */
export async function silenceSource(): Promise<string[]> {
  const {world, data, env, close} = await startUpstreams();
  world.play([PLAYER], new Date('2026-03-01'));
  data.fault = () => 'stay silent';
  const dataDir = mkdtempSync(join(tmpdir(), 'gma-silent-'));
  const backend = await startBackend({
    port: 0,
    dataDir,
    env: {...env('server'), LOG_LEVEL: 'error'},
  });
  try {
    const {call, signIn} = clientOf(backend.url);
    const {token} = await signIn(PLAYER);
    const refresh = async (): Promise<ImportStatus> => {
      const start = performance.now();
      let status = ImportStatus.parse(
        await call(token, 'POST', '/import/refresh'),
      );
      while (status.running && performance.now() - start < TOLD_WITHIN_MS) {
        await sleep(200);
        status = ImportStatus.parse(await call(token, 'GET', '/import'));
      }
      console.log(
        `After ${Math.round((performance.now() - start) / SECOND_MS)} s: ${JSON.stringify(status)}`,
      );
      return status;
    };
    const during = await refresh();
    data.fault = () => undefined;
    const after = await refresh();
    return [
      ...(during.sourceDown && !during.running
        ? []
        : ['The player was not told of the outage in time']),
      ...(after.imported === 1 && !after.sourceDown
        ? []
        : ['The game did not come after the outage']),
    ];
  } finally {
    await backend.kill();
    close();
    rmSync(dataDir, {recursive: true});
  }
}
