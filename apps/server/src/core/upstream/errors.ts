/** Its message never holds a key, a query or a player's ID. */
export class UpstreamError extends Error {
  override name = 'UpstreamError';

  constructor(
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

/** No call was made: the budget is spent, or the upstream is being left to recover. */
export class CallDeferredError extends UpstreamError {
  override name = 'CallDeferredError';
}

/** The upstream is well and has calls left, but not for this player. */
export class ShareSpentError extends CallDeferredError {
  override name = 'ShareSpentError';
}

/** Asking again would only repeat the cost. */
export class ReplyTooLargeError extends UpstreamError {
  override name = 'ReplyTooLargeError';

  constructor(label: string) {
    super(`${label}: the reply is too large`);
  }
}

export class UpstreamTimeoutError extends UpstreamError {
  override name = 'UpstreamTimeoutError';
}

/** For `catch`: turns a 404 into null. */
export function nullIfMissing(error: unknown): null {
  if (error instanceof UpstreamError && error.status === 404) {
    return null;
  }
  throw error;
}
