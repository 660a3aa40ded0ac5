import type {Context} from '../../core/context';
import {CallDeferredError} from '../../core/upstream';

/** For a failed call to the match source. It is logged against nobody, and a closing server is no outage. */
export function noteOutage({closing, log}: Context, err: unknown): undefined {
  closing.throwIfAborted();
  const level = err instanceof CallDeferredError ? 'debug' : 'warn';
  log[level]({err}, 'The match source failed');
}
