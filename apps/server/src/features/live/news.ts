import type {LivePulse} from '@gma/contract';
import type {Topic} from '../../core/bus';
import {perServer, type Context} from '../../core/context';
import type {Db} from '../../core/database';
import {batched} from './batched';

export interface LiveNews {
  userId: string;
  /** The session's row has changed, or is gone. */
  hasChanged: boolean;
  /** Set by a post of the feed. */
  beat?: {pulse: LivePulse | null};
}

/** What any process tells the ones that hold a user's sockets. */
export const LIVE_NEWS: Topic<readonly LiveNews[]> = {name: 'live.news'};

export function announceChange(
  {bus}: Context,
  db: Db,
  userId: string,
): Promise<void> {
  return bus.publish(db, LIVE_NEWS, [{userId, hasChanged: true}]);
}

export const announcePost = perServer(({bus, db}) =>
  batched(async (batch: readonly LiveNews[]) => {
    await bus.publish(db, LIVE_NEWS, batch);
    return batch.map(() => undefined);
  }),
);
