import {UnusableMatchError} from '@gma/analysis';
import type {Context} from '../../core/context';
import {CallDeferredError, UpstreamError} from '../../core/upstream';

/**
 * For `catch` on a call to the match source: logs the source's own failure, naming no player.
 * Anything else is thrown on. The budget is kept in the database, whose outage is not the source's.
 */
export function noteOutage({closing, log}: Context, err: unknown): undefined {
  closing.throwIfAborted();
  if (!(err instanceof UpstreamError || err instanceof UnusableMatchError)) {
    throw err;
  }
  const level = err instanceof CallDeferredError ? 'debug' : 'warn';
  log[level]({err}, 'The match source failed');
}
