import {
  heroKnowledgeOf,
  HEROES,
  itemAgainstSpell,
  itemByKey,
  kitKeysOf,
  spellMechanicsOf,
} from '@gma/analysis';
import {describe, expect, it} from 'vitest';
import {sayHeroLines, sayHeroLinesInGame} from '../sayHeroLines';

const TOPICS = [
  ...['lane', 'fight', 'safety', 'lead'].map(topic => ['playing', topic]),
  ...['lane', 'safety', 'fight'].map(topic => ['against', topic]),
];
const LINES = HEROES.flatMap(hero =>
  TOPICS.flatMap(topic =>
    (sayHeroLines(hero.id, topic) ?? []).map(line => ({
      ...line,
      hero,
      side: topic[0],
    })),
  ),
);
const AXE = 2;

const linesWhere = isWrong => LINES.filter(isWrong).map(({text}) => text);
const mechanicsIn = ({spells}) => spells.map(spellMechanicsOf);

describe('the lines', () => {
  it('are nine for every hero, and no two are alike', () => {
    expect(new Set(LINES.map(({text}) => text)).size).toBe(9 * HEROES.length);
  });

  it("each name a spell of the hero's present kit, and only real items", () => {
    expect(
      linesWhere(
        ({spells, items, hero}) =>
          (spells.length === 0 && items.length === 0) ||
          spells.some(spell => !kitKeysOf(hero.key).includes(spell)) ||
          items.some(({item}) => !itemByKey(item)),
      ),
    ).toEqual([]);
  });

  it('are short sentences, with no figure that a patch could change', () => {
    expect(
      linesWhere(
        ({text}) => text.split(' ').length > 24 || !/^[A-Z]\D+\.$/.test(text),
      ),
    ).toEqual([]);
  });

  it('say that an item works or fails only where the tables do', () => {
    expect(
      linesWhere(({items, spells, hero}) =>
        items.some(({item, claim}) =>
          claim === 'held'
            ? !heroKnowledgeOf(hero.id).keyItems.includes(item)
            : itemAgainstSpell(item, spells[0])?.result !==
              (claim === 'fails' ? 'fails' : 'stops'),
        ),
      ),
    ).toEqual([]);
  });

  it('speak of interrupting only a channelled spell', () => {
    expect(
      linesWhere(
        line =>
          line.side === 'against' &&
          /\binterrupt\b|the (whole )?channel/.test(line.text) &&
          !mechanicsIn(line).some(spell => spell.isChannelled),
      ),
    ).toEqual([]);
  });

  it('tell the reader to dispel only what a basic dispel removes', () => {
    expect(
      linesWhere(
        line =>
          line.side === 'against' &&
          /(?<!no )\bdispel\b/i.test(line.text) &&
          !mechanicsIn(line).some(spell => spell.dispelledBy === 'basic'),
      ),
    ).toEqual([]);
  });

  it('say "through immunity" only of a spell that pierces it', () => {
    expect(
      linesWhere(
        line =>
          /through immunity|an immune core/.test(line.text) &&
          !mechanicsIn(line).some(spell => spell.piercesImmunity),
      ),
    ).toEqual([]);
  });
});

describe('the lines for one game', () => {
  const fightLines = (spells, items) =>
    sayHeroLinesInGame({heroId: AXE, spells, items}, ['against', 'fight']).map(
      ({text}) => text,
    );

  it('leave out an item that the hero never bought', () => {
    expect(fightLines(kitKeysOf('axe'), ['blade_mail'])).toHaveLength(2);
    expect(fightLines(kitKeysOf('axe'), [])).toEqual([
      expect.stringMatching(/^Berserker's Call goes through Black King Bar/),
    ]);
  });

  it('leave out a spell that the game lacked', () => {
    expect(fightLines(['axe_counter_helix'], ['blade_mail'])).toEqual([]);
  });

  it('are none for an unknown hero', () => {
    expect(sayHeroLines(9999, ['playing', 'lane'])).toBeUndefined();
  });
});
