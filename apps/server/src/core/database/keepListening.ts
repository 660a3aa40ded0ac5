import pg from 'pg';
import type {Log} from '../log';
import type {ChannelListener} from './types';
import type {Watchdog} from './Watchdog';
import {WatchedClient} from './WatchedClient';

const RECONNECT_MS = 500;
const HEARTBEAT_MS = 2000;

/** Listens on a connection of its own, which is opened again when it is lost. Returns how to stop. */
export async function keepListening(
  url: string,
  watchdog: Watchdog,
  channel: string,
  listener: ChannelListener,
  log: Log,
): Promise<() => Promise<void>> {
  let client: WatchedClient;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    const attempt = (client = new WatchedClient({
      connectionString: url,
      application_name: 'gma bus',
    }));
    attempt.on('error', err => log.warn({err}, 'Lost the bus connection'));
    attempt.on('notification', ({payload}) =>
      listener.onMessage(payload ?? ''),
    );
    try {
      await attempt.connect();
      await watchdog.watch(attempt);
      await attempt.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      await attempt.end();
      throw error;
    }
    // Only a query shows the watchdog whether a quiet connection is dead.
    const heartbeat = setInterval(
      () => attempt.query('select 1').catch(() => {}),
      HEARTBEAT_MS,
    );
    attempt.once('end', () => {
      clearInterval(heartbeat);
      reconnectSoon();
    });
  }

  function reconnectSoon(): void {
    if (!stopped) {
      retry = setTimeout(
        () => connect().then(listener.onReconnect, reconnectSoon),
        RECONNECT_MS,
      );
    }
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
