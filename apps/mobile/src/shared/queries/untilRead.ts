const RETRY_MS = 5000;

/** A `refetchInterval` for what a switch shows, which must not stay wrong because a read failed. */
export function untilRead({
  state,
}: {
  state: {error: Error | null};
}): number | false {
  return state.error ? RETRY_MS : false;
}
