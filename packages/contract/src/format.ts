// The backend's sentences and the app's labels must write a time and a chance alike.

/** The game clock: `23:41`, or `-0:29` before the horn. */
export function clock(timeSec: number): string {
  const seconds = Math.abs(Math.round(timeSec));
  const rest = seconds % 60;
  return `${timeSec < 0 ? '-' : ''}${(seconds - rest) / 60}:${rest < 10 ? '0' : ''}${rest}`;
}

/** A chance as a whole percentage that never claims certainty. */
export function chance(p: number): string {
  return `${Math.min(99, Math.max(1, Math.round(p * 100)))}%`;
}
