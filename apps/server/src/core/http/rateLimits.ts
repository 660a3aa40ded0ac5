import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {MINUTE_MS} from '../clock';
import {ApiError} from './errors';

const COUNTED_AT_ONCE = 100_000;

type Count = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/**
 * Returns what counts a request: against its user, or without one against its address, so that
 * players who share an address never use up each other's share. A route can add a limit of its
 * own in `config.rateLimit`.
 */
export async function limitRates(
  app: FastifyInstance,
  perMinute: number | undefined,
): Promise<Count> {
  await app.register(rateLimit, {global: false});
  if (perMinute === undefined) {
    return async () => {};
  }
  const limit = {max: perMinute, timeWindow: MINUTE_MS, cache: COUNTED_AT_ONCE};
  const byAddress = app.createRateLimit(limit);
  const byUser = app.createRateLimit({
    ...limit,
    keyGenerator: ({caller}) => caller.id,
  });
  return async (request, reply) => {
    const count = await (request.caller ? byUser : byAddress)(request);
    if (!count.isAllowed && count.isExceeded) {
      void reply.header('retry-after', count.ttlInSeconds);
      throw new ApiError(
        429,
        'too_many_requests',
        `More than ${perMinute} requests in a minute. Try again in ${count.ttlInSeconds} s.`,
      );
    }
  };
}
