import {z} from 'zod';
import {Clock} from '../../../core/clock';
import {coachModelOf} from '../../../core/coachModel';
import type {Context} from '../../../core/context';
import {chooseMatchSource} from '../../../core/matchSource';
import {fetchFromStore} from '../../../core/stores/fetchFromStore';
import {matchDataServer} from '../../../core/upstream';
import {isConfirmed} from '../../../features/steam/openId';

/** One call by each of the server's clients, all to `url`. The folder source throws the warning for the file that it skips. */
export function outsideCalls(
  url: string,
  folder: string,
): Record<string, () => Promise<unknown>> {
  const warnings: string[] = [];
  const contextWith = (env: Record<string, string>) =>
    ({
      config: {
        isLocal: true,
        env: {STEAM_API_URL: url, STEAM_OPENID_URL: url, ...env},
      },
      clock: new Clock(),
      log: {warn: (warning: string) => warnings.push(warning)},
      closing: new AbortController().signal,
      pause: async () => {},
      updateSpending: async (
        _budget: string,
        change: (spending: object) => object,
      ) => change({}),
    }) as unknown as Context;
  const steam = chooseMatchSource(
    contextWith({STEAM_API_KEY: 'key'}),
    undefined,
  );
  const ctx = contextWith({MATCH_DATA_URL: url});
  return {
    "Steam's history": () => steam.history(1, null, 'waiting'),
    "Steam's match stream": async () => steam.stream?.page(1),
    'Steam sign-in': () =>
      isConfirmed(ctx, {accountId: 1, nonce: '', fields: {}}),
    'a match': () =>
      chooseMatchSource(ctx, undefined).match({matchId: 1}, 'waiting'),
    'a pro list': async () =>
      matchDataServer(ctx)?.get('/proPlayers', {
        schema: z.unknown(),
        urgency: 'poll',
        isLongList: true,
      }),
    'the chat model': async () =>
      coachModelOf({COACH_MODEL_URL: url})?.([], ctx.closing)
        [Symbol.asyncIterator]()
        .next(),
    'a store': () => fetchFromStore(url),
    async 'the folder source'() {
      const players = await chooseMatchSource(ctx, folder).players?.();
      if (players?.length && warnings.length > 0) {
        throw new Error(warnings.join());
      }
    },
  };
}
