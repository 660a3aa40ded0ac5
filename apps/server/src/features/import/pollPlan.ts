import {DAY_MS, MINUTE_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {MatchStream} from '../../core/matchSource';
import {imports} from './tables';

export const POLL_MS = 10 * MINUTE_MS;
/** Of a day's calls. The rest is for the games that polls find, and for profiles. */
const POLL_SHARE = 0.6;
/** Beside the match stream, polls only repair what it missed. */
const REPAIR_SHARE = 0.15;

interface PollPlan {
  everyMs: number;
  /** Set once there are too many players to poll. */
  stream?: MatchStream;
}

/** How this many players' new games are found within the source's budget. */
export async function pollPlan({db, source}: Context): Promise<PollPlan> {
  const {callsPerDay, stream} = source;
  if (callsPerDay === undefined) {
    return {everyMs: POLL_MS};
  }
  const needed = ((await db.$count(imports)) * DAY_MS) / POLL_MS;
  if (needed <= callsPerDay * POLL_SHARE) {
    return {everyMs: POLL_MS};
  }
  const allowed = callsPerDay * (stream ? REPAIR_SHARE : POLL_SHARE);
  // In doublings, so that one more player does not move everyone's moment.
  return {
    everyMs: POLL_MS * 2 ** Math.ceil(Math.log2(needed / allowed)),
    stream,
  };
}
