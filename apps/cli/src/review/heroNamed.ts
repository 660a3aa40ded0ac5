import {at, HERO_UNIT_PREFIX, HEROES, type Hero} from '@gma/analysis';
import {listed} from '@gma/wording';

const SHORTEST_PREFIX = 3;

/** The hero that a player means by a name, a nickname, the start of a name, or what a match file calls it. */
export function heroNamed(typed: string): Hero {
  const name = plain(typed);
  const readings: ((hero: Hero) => boolean)[] = [
    hero =>
      [hero.name, HERO_UNIT_PREFIX + hero.key].some(
        own => plain(own) === name,
      ) || String(hero.id) === typed.trim(),
    hero =>
      [hero.key, ...hero.aliases, ...hero.name.split(' ')].some(
        alias => plain(alias) === name,
      ),
    hero =>
      name.length >= SHORTEST_PREFIX &&
      [hero.name, ...hero.name.split(' ')].some(part =>
        plain(part).startsWith(name),
      ),
  ];
  for (const reading of readings) {
    const heroes = HEROES.filter(reading);
    if (heroes.length === 1) {
      return at(heroes, 0);
    }
    if (heroes.length > 1) {
      const names = heroes.map(hero => hero.name);
      throw new Error(`"${typed}" could be ${listed(names, 'or')}`);
    }
  }
  throw new Error(`no hero is called "${typed}"`);
}

function plain(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
