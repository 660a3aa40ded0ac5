import {
  itemByKey,
  itemName,
  skillName,
  type BuildWithSkill,
  type PatchRange,
} from '@gma/analysis';
import type {HeroInfo} from '@gma/contract';
import {capitalised} from '../format';
import {roleName} from '../names';

export function sayHeroTablesSource({first, last}: PatchRange): string {
  return `Mostly league games between strong players, patches ${first} to ${last}`;
}

export function sayHeroBuild({
  position,
  samples,
  startingItems,
  items,
  firstSkill,
}: BuildWithSkill): HeroInfo['builds'][number] {
  const known = items.flatMap(({key, usualSec, share}) => {
    const item = itemByKey(key);
    return item ? {item, usualSec, share} : [];
  });
  return {
    name: capitalised(roleName(position)),
    position,
    games: samples,
    startingItems: [...new Set(startingItems)].map(key => ({
      name: itemName(key),
      imageUrl: itemByKey(key)?.imageUrl ?? null,
      count: startingItems.filter(own => own === key).length,
    })),
    items: known.map(({item}) => item.id),
    timings: known.map(({item: {name, imageUrl}, ...usual}) => ({
      name,
      imageUrl,
      ...usual,
    })),
    firstSkill: firstSkill && skillName(firstSkill),
  };
}
