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

/** For `catch`: turns a 404 into null. */
export function nullIfMissing(error: unknown): null {
  if (error instanceof UpstreamError && error.status === 404) {
    return null;
  }
  throw error;
}
