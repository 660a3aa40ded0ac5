import {heroName, type Kit} from '@gma/analysis';
import {uncapitalised} from '../../format';
import {
  sayHeroLinesInGame,
  type LineAim,
  type SaidHeroLine,
} from '../../heroes';
import type {Advice} from './advice';

/** Lines on the player's own hero. */
export function playing(
  own: Kit,
  topic: 'lane' | 'fight' | 'safety' | 'lead',
  fits: (line: SaidHeroLine) => boolean = () => true,
): Advice[] {
  return sayHeroLinesInGame(own, ['playing', topic])
    .filter(line => fits(line) && namesOnlyItemsOf(own, line))
    .map(line => adviceOf(line, line.text));
}

/** Lines against an enemy that have one of these aims; undefined stands for staying alive. */
export function against(
  enemy: Kit,
  own: Kit,
  topic: 'lane' | 'fight' | 'safety',
  aims: (LineAim | undefined)[] = [undefined],
): Advice[] {
  const hero = heroName(enemy.heroId);
  return sayHeroLinesInGame(enemy, ['against', topic])
    .filter(line => aims.includes(line.aim) && namesOnlyItemsOf(own, line))
    .map(line => adviceOf(line, aboutHero(hero, line)));
}

/** A line is written without its hero's name, which goes in where it reads best. */
function aboutHero(hero: string, {text, opensWithSpell}: SaidHeroLine): string {
  if (opensWithSpell) {
    return text.startsWith(hero) ? text : `${hero}'s ${text}`;
  }
  const named = text
    .replace(/^(He|She) /, `${hero} `)
    .replace(/^(His|Her) /, `${hero}'s `);
  return named.includes(hero)
    ? named
    : `Against ${hero}, ${uncapitalised(text)}`;
}

function namesOnlyItemsOf(own: Kit, {items}: SaidHeroLine): boolean {
  return items.every(
    ({item, claim}) => claim === 'held' || own.items.includes(item),
  );
}

function adviceOf(line: SaidHeroLine, text: string): Advice {
  return {
    text,
    spells: line.spells,
    items: line.items.map(({item}) => item),
    pattern: line,
  };
}
