import type {Match} from '@gma/analysis';
import {DAY_MS, SECOND_MS} from '../../core/clock';
import type {Context} from '../../core/context';

const REPLAY_LIFE_MS = 10 * DAY_MS;

/** Whether a timeline may still come: Valve keeps a replay for about ten days. */
export function isReplayExpected(
  {source, clock}: Pick<Context, 'source' | 'clock'>,
  match: {hasTimeline: boolean; endedAt: Date},
): boolean {
  return (
    source.bringsReplays &&
    !match.hasTimeline &&
    match.endedAt > clock.after(-REPLAY_LIFE_MS)
  );
}

/** Whether a timeline is worth waiting for. A replay that was parsed and set aside would only fail again. */
export function isReplayAwaited(ctx: Context, match: Match): boolean {
  return (
    match.winner !== null &&
    match.replayFault === null &&
    isReplayExpected(ctx, {
      hasTimeline: match.timeline !== null,
      endedAt: endOf(match),
    })
  );
}

export function endOf(match: Match): Date {
  return new Date((match.startedAt + match.durationSec) * SECOND_MS);
}
