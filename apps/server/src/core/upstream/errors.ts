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
