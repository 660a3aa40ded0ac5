import {DAY_MS} from '../../core/clock';
import type {Context} from '../../core/context';

const REPLAY_LIFE_MS = 10 * DAY_MS;

/** Whether a timeline may still come: Valve keeps a replay for about ten days. */
export function isReplayExpected(
  {source, clock}: Context,
  match: {hasTimeline: boolean; endedAt: Date},
): boolean {
  return (
    source.bringsReplays &&
    !match.hasTimeline &&
    match.endedAt > clock.after(-REPLAY_LIFE_MS)
  );
}
