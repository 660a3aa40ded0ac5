const MEDALS = [
  'Herald',
  'Guardian',
  'Crusader',
  'Archon',
  'Legend',
  'Ancient',
  'Divine',
  'Immortal',
];

/** A rank tier is the medal times ten, plus its stars. */
export function bracketOfRankTier(
  rankTier: number | null | undefined,
): number | null {
  const bracket = Math.floor((rankTier ?? 0) / 10);
  return bracket >= 1 && bracket <= MEDALS.length ? bracket : null;
}

export function bracketName(bracket: number): string {
  return MEDALS[bracket - 1] ?? 'Unranked';
}
