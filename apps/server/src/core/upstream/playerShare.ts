import {createHash} from 'node:crypto';
import {DAY_MS} from '../clock';
import type {Charge} from './spend';
import type {Limit, Urgency} from './types';

/** Of a day's calls. Each urgency is counted apart, so that a player's old games never use up their refreshes. */
const PLAYER_SHARES: Record<Urgency, number> = {
  waiting: 0.1,
  poll: 0.2,
  backfill: 0.15,
};
/** However small the day's limit, a share holds a first import, as long as that leaves half for the others. */
const FIRST_IMPORT_CALLS = 150;

interface PlayerShare {
  /** The name under which it is counted. */
  budget: string;
  limit: Limit;
}

/** What one player may spend of an upstream's day. Null if the day has no limit, or the call is for no one player. */
export function playerShareOf(
  upstream: string,
  {limits, urgency, accountId}: Charge,
): PlayerShare | null {
  const day = limits.find(limit => limit.windowMs === DAY_MS);
  if (!day || accountId === undefined) {
    return null;
  }
  const calls = Math.max(
    day.calls * PLAYER_SHARES[urgency],
    Math.min(FIRST_IMPORT_CALLS, day.calls / 2),
  );
  // One of 65,536 counters. It identifies nobody, so deleting an account need not reset it.
  const counter = createHash('sha256')
    .update(String(accountId))
    .digest('hex')
    .slice(0, 4);
  return {
    budget: `${upstream}/${counter}`,
    limit: {name: urgency, windowMs: DAY_MS, calls: Math.ceil(calls)},
  };
}
