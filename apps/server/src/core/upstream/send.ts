import got, {type OptionsInit} from 'got';
import pRetry from 'p-retry';
import {SECOND_MS} from '../clock';
import {
  CallDeferredError,
  ReplyTooLargeError,
  UpstreamError,
  UpstreamTimeoutError,
} from './errors';
import type {UpstreamContext, Urgency} from './types';

/** Until the reply starts, and until it ends. */
const TIMEOUTS = {response: 15 * SECOND_MS, request: 20 * SECOND_MS};
/** Unpacked. Ten times the largest real match. */
const MAX_REPLY_BYTES = 4 * 1024 * 1024;
const RETRIES = 3;
const FIRST_RETRY_MS = 250;
/** Steam answers a burst with 403. */
const TRANSIENT_REFUSALS = [403, 408, 429];

interface Request extends Pick<
  OptionsInit,
  'method' | 'headers' | 'searchParams' | 'form'
> {
  maxBytes?: number;
}

/** One HTTP exchange. Its errors start with `label` and say nothing of the request, which can hold a key. */
export async function send(
  {closing}: UpstreamContext,
  label: string,
  url: string,
  {maxBytes = MAX_REPLY_BYTES, ...request}: Request,
): Promise<{status: number; text: string}> {
  const exchange = got(url, {
    ...request,
    signal: closing,
    timeout: TIMEOUTS,
    retry: {limit: 0},
    throwHttpErrors: false,
    // A redirect would carry the key to another host.
    followRedirect: false,
  });
  // It counts the bytes after unpacking.
  void exchange.on('downloadProgress', ({transferred}) => {
    if (transferred > maxBytes) {
      exchange.cancel();
    }
  });
  const reply = await exchange.catch(({code}: NodeJS.ErrnoException) => {
    closing.throwIfAborted();
    if (exchange.isCanceled) {
      throw new ReplyTooLargeError(label);
    }
    const Failure = code === 'ETIMEDOUT' ? UpstreamTimeoutError : UpstreamError;
    throw new Failure(`${label}: no answer (${code})`);
  });
  return {status: reply.statusCode, text: reply.body};
}

/** Repeats an attempt after a transient failure, with growing waits. A waiting player sits through only one timeout. */
export function withRetries<Result>(
  {pause}: UpstreamContext,
  urgency: Urgency,
  attempt: () => Promise<Result>,
): Promise<Result> {
  return pRetry(attempt, {
    retries: RETRIES,
    minTimeout: 0,
    async onFailedAttempt(error) {
      const hasWaitedEnough =
        urgency === 'waiting' && error instanceof UpstreamTimeoutError;
      if (!isTransient(error) || hasWaitedEnough || error.retriesLeft === 0) {
        throw error;
      }
      await pause(FIRST_RETRY_MS * 3 ** (error.attemptNumber - 1));
    },
  });
}

/** Whether the same call may work in a moment. */
export function isTransient(error: unknown): boolean {
  if (
    !(error instanceof UpstreamError) ||
    error instanceof CallDeferredError ||
    error instanceof ReplyTooLargeError
  ) {
    return false;
  }
  const {status = 500} = error;
  return status >= 500 || TRANSIENT_REFUSALS.includes(status);
}
