import type {Position} from '@gma/contract';
import fitted from '../fitted/builds.json';
import fittedMatchups from '../fitted/matchups.json';
import {HEROES} from '../game/heroes';
import {at, sumBy} from '../numbers';
import {POSITIONS} from '../position';
import {storedBuildOf, usualItemOf} from './itemTimings';

export interface HeroBuild {
  position: Position;
  samples: number;
  /** In the order usually bought, at the pace of Immortals. */
  items: {key: string; usualSec: number; share: number}[];
}

export interface Matchup {
  heroId: number;
  /** Win-rate points gained against that hero, beyond both heroes' own strength, shrunk toward 0. */
  advantage: number;
  games: number;
}

/** By the lower hero ID, then the higher: the lower one's advantage, and the games. */
export type MatchupTable = Record<
  string,
  Record<string, number[] | undefined> | undefined
>;

const MATCHUPS: MatchupTable = fittedMatchups;
const GAMES_BY_POSITION: Record<string, number[] | undefined> =
  fitted.positions;
const SHOWN_SHARE = 0.2;

/** The most played position first. A build with fewer common items than `leastItems` is filled up with its next commonest. */
export function heroBuildsOf(heroId: number, leastItems = 0): HeroBuild[] {
  const shares = usualPositionsOf(heroId);
  return POSITIONS.toSorted((a, b) => shares[b] - shares[a]).flatMap(
    position => {
      const build = storedBuildOf(fitted.itemTimings, {heroId, position});
      const items = Object.keys(build?.items ?? {})
        .flatMap(key => {
          const usual = usualItemOf(build, key);
          return usual
            ? {key, usualSec: usual.baseSec, share: usual.share}
            : [];
        })
        .sort((a, b) => b.share - a.share)
        .filter(({share}, place) => share >= SHOWN_SHARE || place < leastItems)
        .sort((a, b) => a.usualSec - b.usualSec);
      return build ? {position, samples: build.games, items} : [];
    },
  );
}

/** Shares that add up to 1; even ones for a hero that the tables lack. */
export function usualPositionsOf(heroId: number): Record<Position, number> {
  const games = GAMES_BY_POSITION[heroId] ?? [1, 1, 1, 1, 1];
  const total = sumBy(games, count => count);
  const share = (position: Position): number => at(games, position - 1) / total;
  return {1: share(1), 2: share(2), 3: share(3), 4: share(4), 5: share(5)};
}

/** The best matchup first. Pairs that have hardly met are left out. */
export function matchupsOf(heroId: number): Matchup[] {
  return HEROES.flatMap(({id}) => {
    const row = MATCHUPS[Math.min(heroId, id)]?.[Math.max(heroId, id)];
    return row
      ? {
          heroId: id,
          advantage: heroId < id ? at(row, 0) : 0 - at(row, 0),
          games: at(row, 1),
        }
      : [];
  }).sort((a, b) => b.advantage - a.advantage);
}
