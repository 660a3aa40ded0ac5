/**
 * The column of each team-wide term. Each is an advantage for Radiant, and none may have a negative
 * weight: that is why more gold, or an enemy's death, can never lower a team's chance.
 */
export const LEAD = {
  gold: 0,
  /** Each hero's gold, discounted by the respawn time left: a dead carry costs more than a dead support. */
  goldAlive: 1,
  /** Of each team's three richest heroes. */
  coreGold: 2,
  recentGold: 3,
  xp: 4,
  recentLastHits: 5,
  itemWorth: 6,
  dead: 7,
  respawnTime: 8,
  /** Respawn time of the heroes who cannot buy back. */
  respawnTimeWithoutBuyback: 9,
  buybackCooldown: 10,
  buybacksSpent: 11,
  outerTowers: 12,
  baseTowers: 13,
  barracks: 14,
  megaCreeps: 15,
  aegis: 16,
  denies: 17,
  /** Observers placed recently enough to be standing. */
  observers: 18,
} as const;

export type LeadName = keyof typeof LEAD;

/** In column order. */
export const LEAD_NAMES = Object.keys(LEAD) as LeadName[];
