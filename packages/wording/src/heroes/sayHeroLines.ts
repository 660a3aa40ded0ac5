import {heroById, itemByKey, spellNameOf, type HeroInGame} from '@gma/analysis';
import {HERO_LINE_ENTRIES} from './entries';
import type {HeroLine, HeroLines, ItemMention, LineAim} from './line';

export type HeroTopic =
  | readonly ['playing', keyof HeroLines['playing']]
  | readonly ['against', keyof HeroLines['against']];

export interface SaidHeroLine {
  text: string;
  /** Ability keys, the line's subject first. */
  spells: string[];
  items: ItemMention[];
  aim?: LineAim;
  /** Its first words are the name of one of the hero's spells. */
  opensWithSpell: boolean;
}

type SaidTopics = Record<string, SaidHeroLine[] | undefined>;

const saidByHero = new Map<number, Record<HeroTopic[0], SaidTopics>>();

/** Every line on a topic, for the present patch. Undefined for an unknown hero. */
export function sayHeroLines(
  heroId: number,
  [side, topic]: HeroTopic,
): SaidHeroLine[] | undefined {
  if (!saidByHero.has(heroId)) {
    const entry = HERO_LINE_ENTRIES[heroById(heroId)?.key ?? '']?.();
    saidByHero.set(heroId, {
      playing: sayTopics(entry?.playing),
      against: sayTopics(entry?.against),
    });
  }
  return saidByHero.get(heroId)?.[side][topic];
}

function sayTopics(
  topics: Record<string, HeroLine | readonly HeroLine[]> = {},
): SaidTopics {
  return Object.fromEntries(
    Object.entries(topics).map(([topic, lines]) => [
      topic,
      [lines].flat().map(sayLine),
    ]),
  );
}

/** Only the lines whose spells and held items the hero had in that game. */
export function sayHeroLinesInGame(
  hero: HeroInGame,
  topic: HeroTopic,
): SaidHeroLine[] {
  return (sayHeroLines(hero.heroId, topic) ?? []).filter(
    ({spells, items}) =>
      spells.every(spell => hero.spells.includes(spell)) &&
      items.every(({item, claim}) =>
        claim === 'held' ? hero.items.includes(item) : !hero.isOldPatch,
      ),
  );
}

function sayLine({words, mentions, aim}: HeroLine): SaidHeroLine {
  const names = mentions.map(mention =>
    typeof mention === 'string'
      ? spellNameOf(mention)
      : itemByKey(mention.item)?.name,
  );
  return {
    text: words.map((part, index) => part + (names[index] ?? '')).join(''),
    spells: mentions.filter(mention => typeof mention === 'string'),
    items: mentions.filter(mention => typeof mention !== 'string'),
    aim,
    opensWithSpell: words[0] === '' && typeof mentions[0] === 'string',
  };
}
