import {heroName, isSupport, type HeroRole} from '@gma/analysis';
import type {Position} from '@gma/contract';

const ROLES: Record<Position, string> = {
  1: 'carry',
  2: 'mid',
  3: 'offlane',
  4: 'position 4',
  5: 'position 5',
};

/** `offlane Axe`. */
export function sayHeroRole({heroId, position}: HeroRole): string {
  return `${ROLES[position]} ${heroName(heroId)}`;
}

/** `core Axe`: skills and talents are counted over all three core positions, or both supports. */
export function sayCoreOrSupport({heroId, position}: HeroRole): string {
  return `${isSupport(position) ? 'support' : 'core'} ${heroName(heroId)}`;
}
