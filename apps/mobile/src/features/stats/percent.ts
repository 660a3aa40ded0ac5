/** A rate of 0..1, as `52%` or `52.4%`. */
export function percent(rate: number, decimals = 0): string {
  return `${(rate * 100).toFixed(decimals)}%`;
}
