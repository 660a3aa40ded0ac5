/** Brackets run from Herald, 1, to Immortal. */
const IMMORTAL = 8;

/** A rank tier is the medal times ten, plus its stars. */
export function bracketOfRankTier(
  rankTier: number | null | undefined,
): number | null {
  const bracket = Math.floor((rankTier ?? 0) / 10);
  return bracket >= 1 && bracket <= IMMORTAL ? bracket : null;
}
