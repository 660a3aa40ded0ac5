/** Aborts `work` if it is late, but not a stream that it has returned in time. */
export async function withTimeout<Result>(
  limitMs: number,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), limitMs);
  try {
    return await work(timeout.signal);
  } finally {
    clearTimeout(timer);
  }
}
