// The backend's sentences and the app's labels must write a time, a chance and a figure alike.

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

/** A figure with this many decimals. It rounds 6.05 to 6.1, as the analysis does; `toFixed` alone gives 6.0. */
export function fixed(value: number, decimals: number): string {
  const scale = 10 ** decimals;
  return (Math.round(value * scale) / scale).toFixed(decimals);
}

/** A number as it was typed, never as `1e-7`. */
export function plainNumber(value: number): string {
  return value.toLocaleString('en-US', {
    useGrouping: false,
    maximumFractionDigits: 20,
  });
}
