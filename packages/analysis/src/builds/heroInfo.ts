import type {HeroInfo} from '@gma/contract';
import {capitalised} from '../format';
import {itemByKey, patchAt, roleName} from '../game';
import {maxBy} from '../numbers';
import {FITTED_BENCHMARKS, FITTED_UNTIL} from '../peers/benchmarks';
import {heroBuildsOf} from './heroTables';
import {maxedFirstCountsOf} from './skillOrder';

/** Names the games behind `heroBuildsOf` and `matchupsOf`. */
export function heroTablesSource(): string {
  const first = patchAt(new Date(FITTED_BENCHMARKS.itemTimings.since * 1000));
  return `Mostly league games between strong players, patches ${first.name} to ${patchAt(FITTED_UNTIL).name}`;
}

/** A hero's usual builds as a player reads them, the most played position first. */
export function shownBuildsOf(heroId: number): HeroInfo['builds'] {
  return heroBuildsOf(heroId).map(({position, samples, items}) => {
    const known = items.flatMap(({key, usualSec, share}) => {
      const item = itemByKey(key);
      return item ? {item, usualSec, share} : [];
    });
    const maxed = maxedFirstCountsOf(heroId, position);
    return {
      name: capitalised(roleName(position)),
      position,
      games: samples,
      items: known.map(({item}) => item.id),
      timings: known.map(({item: {name, imageUrl}, ...usual}) => ({
        name,
        imageUrl,
        ...usual,
      })),
      firstSkill: maxBy(Object.keys(maxed), name => maxed[name] ?? 0) ?? null,
    };
  });
}
