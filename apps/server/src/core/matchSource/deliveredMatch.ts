import type {Match} from '@gma/analysis';
import {readPayload} from '@gma/match-files';
import {z} from 'zod';
import {DAY_MS, SECOND_MS, type Clock} from '../clock';

const Scored = z.object({kills: z.int()});
/** A source that has not fetched a match yet can serve its outline, such as `players: []`. */
const FilledIn = z.object({
  start_time: z.number(),
  duration: z.number(),
  players: z
    .array(z.unknown())
    .refine(players => players.some(each => Scored.safeParse(each).success)),
});

/** An upstream's reply as `MatchSource.match` returns it: null if it is only an outline, or is dated in the future. */
export function deliveredMatch(payload: unknown, clock: Clock): Match | null {
  const startedAt = FilledIn.safeParse(payload).data?.start_time ?? Infinity;
  return startedAt * SECOND_MS > latestRealStart(clock).getTime()
    ? null
    : readPayload(payload);
}

/** A game that is dated later than this has a wrong date. */
export function latestRealStart(clock: Clock): Date {
  // Local mode can set the server's clock back, which makes no real game false.
  return new Date(Math.max(clock.now().getTime(), Date.now()) + DAY_MS);
}
