import type {Snapshot} from './readPost';

export interface EnemySight {
  heroId: number;
  lastSeenSec: number;
  state: 'n' | 's' | 'd' | '-';
}

/** What the minimap has shown of the enemy, as of one post. */
export interface Sight {
  /** It has come without a gap since then. */
  sinceSec: number;
  /** In hundreds of game units. */
  ally: number | null;
  enemies: EnemySight[];
}

/** Out of sight for this long, an enemy is missing. */
export const MISSING_SEC = 10;
/** Within reach of most spells, after a step. */
const NEAR_UNITS = 1400;
const LONGEST_RESPAWN_SEC = 100;
/** An enemy who vanishes this soon before the team scores is taken for dead. */
const KILLED_WITHIN_SEC = 3;
const TEAM_SIZE = 5;

/** `before` is null after a gap, since nobody is known to have been missing during one. */
export function sightAt(
  {minimap, clockSec}: Snapshot,
  before: Sight | null,
  hasScored: boolean,
): Sight | null {
  if (!minimap) {
    return null;
  }
  const known = new Map(before?.enemies.map(enemy => [enemy.heroId, enemy]));
  const sinceSec = before?.sinceSec ?? clockSec;
  const heroIds = new Set([
    ...known.keys(),
    ...minimap.enemies.map(({heroId}) => heroId),
  ]);
  const enemies = [...heroIds].map((heroId): EnemySight => {
    // Illusions have the hero's icon too.
    const icons = minimap.enemies.filter(icon => icon.heroId === heroId);
    const living = icons.filter(icon => !icon.isDead);
    if (icons.length > 0) {
      const isNear = living.some(({distance}) => distance <= NEAR_UNITS);
      const state = living.length === 0 ? 'd' : isNear ? 'n' : 's';
      return {heroId, lastSeenSec: clockSec, state};
    }
    const {lastSeenSec = sinceSec, state} = known.get(heroId) ?? {};
    const goneSec = clockSec - lastSeenSec;
    if (state === 'd' && goneSec > LONGEST_RESPAWN_SEC) {
      return {heroId, lastSeenSec: clockSec, state: '-'};
    }
    const isDead = state === 'd' || (hasScored && goneSec <= KILLED_WITHIN_SEC);
    return {heroId, lastSeenSec, state: isDead ? 'd' : '-'};
  });
  return {
    sinceSec,
    ally: minimap.allyDistance && Math.round(minimap.allyDistance / 100),
    enemies: enemies.slice(0, 2 * TEAM_SIZE),
  };
}

export function missingCount({sinceSec, enemies}: Sight, sec: number): number {
  const accounted = enemies.filter(
    ({state, lastSeenSec}) => state !== '-' || sec - lastSeenSec < MISSING_SEC,
  );
  return sec - sinceSec < MISSING_SEC
    ? 0
    : Math.max(0, TEAM_SIZE - accounted.length);
}
