import got, {type OptionsInit} from 'got';
import pRetry from 'p-retry';
import {SECOND_MS} from '../clock';
import {CallDeferredError, UpstreamError} from './errors';
import type {UpstreamContext} from './types';

const TIMEOUT_MS = 20 * SECOND_MS;
const RETRIES = 3;
const FIRST_RETRY_MS = 250;
/** Steam answers a burst with 403. */
const PASSING_REFUSALS = [403, 408, 429];

type Request = Pick<
  OptionsInit,
  'method' | 'headers' | 'searchParams' | 'form'
>;

/** One HTTP exchange. Its errors start with `label` and say nothing of the request, which can hold a key. */
export async function send(
  {closing}: UpstreamContext,
  label: string,
  url: string,
  request: Request,
): Promise<{status: number; text: string}> {
  const reply = await got(url, {
    ...request,
    signal: closing,
    timeout: {request: TIMEOUT_MS},
    retry: {limit: 0},
    throwHttpErrors: false,
    // A redirect would carry the key to another host.
    followRedirect: false,
  }).catch((error: NodeJS.ErrnoException) => {
    closing.throwIfAborted();
    throw new UpstreamError(`${label}: no answer (${error.code})`);
  });
  return {status: reply.statusCode, text: reply.body};
}

/** Repeats an attempt that failed in a way that may pass, after growing waits. */
export function withRetries<Result>(
  {pause}: UpstreamContext,
  attempt: () => Promise<Result>,
): Promise<Result> {
  return pRetry(attempt, {
    retries: RETRIES,
    minTimeout: 0,
    async onFailedAttempt(error) {
      if (!mayPass(error) || error.retriesLeft === 0) {
        throw error;
      }
      await pause(FIRST_RETRY_MS * 3 ** (error.attemptNumber - 1));
    },
  });
}

export function mayPass(error: unknown): boolean {
  if (!(error instanceof UpstreamError) || error instanceof CallDeferredError) {
    return false;
  }
  const {status = 500} = error;
  return status >= 500 || PASSING_REFUSALS.includes(status);
}
