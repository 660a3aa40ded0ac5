import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import type {FeedDigest} from '@gma/contract';
import {BackendError} from './backend';

const RETRY_MS = {first: 500, longest: 8000};
/** Of digests, and of events within one. */
const MOST_WAITING = 20;

/** Sends digests in order, one at a time. While the backend is away, each gives way to a newer one of the same stage. */
export class Relay {
  private waiting: FeedDigest[] = [];
  private readonly arrivals = new EventEmitter();

  offer(digest: FeedDigest): void {
    const last = this.waiting.at(-1);
    if (last && stageOf(last) === stageOf(digest)) {
      this.waiting.pop();
      digest = withEventsOf(last, digest);
    }
    this.waiting = [...this.waiting, digest].slice(-MOST_WAITING);
    this.arrivals.emit('digest');
  }

  /** Runs until the pairing ends, and returns why; or until `isLast` has been sent, and returns null. */
  async run(
    send: (digest: FeedDigest) => Promise<void>,
    say: (line: string) => void,
    isLast: (digest: FeedDigest) => boolean,
  ): Promise<string | null> {
    let failures = 0;
    for (;;) {
      const [digest] = this.waiting;
      if (!digest) {
        await once(this.arrivals, 'digest');
        continue;
      }
      try {
        await send(digest);
        if (failures > 0) {
          say('Connected again.');
        }
        failures = 0;
        if (isLast(digest)) {
          return null;
        }
      } catch (error) {
        if (!(error instanceof BackendError)) {
          throw error;
        }
        if (error.endsPairing) {
          return error.message;
        }
        if (failures++ === 0) {
          say(`${error.message} Trying again.`);
        }
        await sleep(
          Math.min(RETRY_MS.longest, RETRY_MS.first * 2 ** (failures - 1)),
        );
        // Only one that the backend has read and refused is dropped.
        if (error.status !== 400) {
          continue;
        }
      }
      this.waiting = this.waiting.filter(each => each !== digest);
    }
  }
}

function stageOf({game}: FeedDigest): string {
  return `${game?.matchId} ${game?.phase}`;
}

/** The game repeats an event for only half a minute. */
function withEventsOf(older: FeedDigest, {game}: FeedDigest): FeedDigest {
  const missed = (older.game?.events ?? []).filter(
    ({kind, stamp}) =>
      !game?.events.some(each => each.kind === kind && each.stamp === stamp),
  );
  return {
    game: game && {
      ...game,
      events: [...missed, ...game.events].slice(-MOST_WAITING),
    },
  };
}
