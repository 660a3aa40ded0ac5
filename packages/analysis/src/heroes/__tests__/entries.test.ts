import {abilities, items} from 'dotaconstants';
import {describe, expect, it} from 'vitest';
import {HEROES} from '../../game/heroes';
import {itemByKey} from '../../game/items';
import {HERO_ENTRIES} from '../entries';
import {kitKeysOf} from '../inflictors';
import {spellDoesAny} from '../knowledge';
import {DISABLES, itemAgainstSpell, protectionAgainst} from '../protection';
import {spellMechanicsOf} from '../spellMechanics';

const works = result => ['stops', 'removes', 'reduces'].includes(result);
const worksPassively = spell =>
  spellMechanicsOf(spell).isPassive || /passively/i.test(abilities[spell].desc);
const hitsWithAttacks = ({hero, spell, mechanics}) =>
  hero.traits.physical ||
  mechanics.damageType === 'physical' ||
  spellDoesAny(spell, ['attacks', 'summons', 'illusions']);
const disarmable = answer =>
  hitsWithAttacks(answer) ||
  [abilities[answer.spell].behavior].flat().includes('Attack Modifier');

/** For each reason: the items that can give it, and what must be true of the spell. */
const RULES = {
  debuff_immunity: [
    'black_king_bar',
    ({spell}) => works(protectionAgainst('debuff_immunity', spell)),
  ],
  spell_block: ['sphere', ({mechanics}) => mechanics.isBlockable],
  spell_reflect: ['lotus_orb', ({mechanics}) => mechanics.isBlockable],
  dispel: [
    'manta cyclone guardian_greaves lotus_orb black_king_bar',
    ({spell}) => protectionAgainst('basic_dispel', spell) === 'removes',
  ],
  purge: [
    'nullifier cyclone',
    ({mechanics}) => mechanics.dispelledBy === 'basic',
  ],
  break: ['silver_edge angels_demise', ({spell}) => worksPassively(spell)],
  true_strike: [
    'monkey_king_bar bloodthorn',
    ({hero, spell}) => hero.traits.evasion || spellDoesAny(spell, ['blind']),
  ],
  anti_heal: [
    'spirit_vessel skadi',
    ({hero, spell}) => hero.traits.healing && spellDoesAny(spell, ['heal']),
  ],
  detection: [
    'dust ward_sentry gem',
    ({spell}) => spellDoesAny(spell, ['invisibility']),
  ],
  area_damage: [
    'mjollnir shivas_guard bfury radiance',
    ({spell}) => spellDoesAny(spell, ['illusions', 'summons']),
  ],
  interrupt: ['cyclone abyssal_blade', ({mechanics}) => mechanics.isChannelled],
  lockdown: [
    'orchid sheepstick abyssal_blade rod_of_atos',
    ({mechanics}) => !mechanics.isPassive,
  ],
  mana_burn: ['diffusal_blade', ({hero}) => hero.traits.needs_mana],
  physical_immunity: ['ghost', hitsWithAttacks],
  armor: ['assault solar_crest', hitsWithAttacks],
  damage_block: ['crimson_guard', hitsWithAttacks],
  evasion: ['butterfly', hitsWithAttacks],
  disarm: ['heavens_halberd', disarmable],
  magic_barrier: [
    'pipe glimmer_cape',
    ({mechanics}) => mechanics.damageType === 'magical',
  ],
  // A leash stops forced movement, and Rupture punishes it.
  reposition: [
    'force_staff hurricane_pike',
    ({spell}) =>
      !spellDoesAny(spell, ['leash']) && spell !== 'bloodseeker_rupture',
  ],
  hide: ['glimmer_cape', ({spell}) => !spellDoesAny(spell, ['detection'])],
  status_resistance: [
    'sange_and_yasha',
    ({spell}) =>
      spellDoesAny(spell, DISABLES) &&
      items.sange_and_yasha.attrib.some(({key}) => key === 'status_resistance'),
  ],
  dodge: [
    'cyclone',
    ({spell, mechanics}) =>
      !mechanics.isPassive &&
      spellDoesAny(spell, [...DISABLES, 'burst', 'damage']),
  ],
  stall: ['cyclone', ({mechanics}) => !mechanics.isPassive],
  survive_burst: [
    'aeon_disk',
    ({spell}) =>
      spellDoesAny(spell, [...DISABLES, 'burst', 'damage', 'attacks']),
  ],
  close_gap: [
    'blink',
    ({key}) => HEROES.some(hero => hero.key === key && !hero.isMelee),
  ],
};

const ENTRIES = Object.entries(HERO_ENTRIES);

describe('the entries', () => {
  it('cover every hero', () => {
    expect(Object.keys(HERO_ENTRIES).sort()).toEqual(
      HEROES.map(hero => hero.key).sort(),
    );
  });

  it("name only spells of the hero's present kit, and items of the shop", () => {
    const strays = ENTRIES.flatMap(([key, hero]) => {
      const answers = [...hero.answers.core, ...hero.answers.support];
      const spells = [
        ...Object.keys({...hero.spells, ...hero.defences}),
        ...answers.map(({spell}) => spell),
      ];
      return [
        ...spells.filter(spell => !kitKeysOf(key).includes(spell)),
        ...[...hero.keyItems, ...answers.map(({item}) => item)].filter(
          item => !itemByKey(item)?.cost || items[item].tier,
        ),
      ];
    });
    expect(strays).toEqual([]);
  });

  it('give every hero a job, deciding spells, and answers for both roles', () => {
    const thin = ENTRIES.filter(([, {jobs, spells, keyItems, answers}]) => {
      const uses = Object.values(spells).flatMap(spell => spell.uses);
      return (
        [jobs, keyItems, answers.core, answers.support].some(
          list => !list.length,
        ) ||
        !uses.includes('fight') ||
        !uses.includes('lane')
      );
    });
    expect(thin.map(([key]) => key)).toEqual([]);
  });

  it('answer a spell only with an item that works against it', () => {
    const wrong = ENTRIES.flatMap(([key, hero]) =>
      [...hero.answers.core, ...hero.answers.support]
        .filter(({item, reason, spell}) => {
          const [givers, holds] = RULES[reason];
          const mechanics = spellMechanicsOf(spell);
          return (
            !givers.split(' ').includes(item) ||
            !holds({key, hero, spell, mechanics})
          );
        })
        .map(({item, reason, spell}) => `${item} ${reason} ${spell}`),
    );
    expect(wrong).toEqual([]);
  });

  it('list no item twice for one role', () => {
    const doubled = ENTRIES.filter(([, {answers}]) =>
      Object.values(answers).some(
        list => new Set(list.map(({item}) => item)).size < list.length,
      ),
    );
    expect(doubled.map(([key]) => key)).toEqual([]);
  });

  it("claim a spell's immunity or dispel only where its description does", () => {
    const WORDS = {
      debuff_immunity: /debuff immun/i,
      basic_dispel: /dispel/i,
      strong_dispel: /strong dispel/i,
    };
    const wrong = ENTRIES.flatMap(([, hero]) =>
      Object.entries(hero.defences).filter(([spell, protections]) =>
        protections.some(
          kind => WORDS[kind]?.test(abilities[spell].desc) === false,
        ),
      ),
    );
    expect(wrong).toEqual([]);
  });

  it('never let Black King Bar stop a spell that pierces it', () => {
    const stopped = ENTRIES.flatMap(([, hero]) =>
      Object.keys(hero.spells),
    ).filter(
      spell =>
        abilities[spell].bkbpierce === 'Yes' &&
        ['stops', 'reduces'].includes(
          itemAgainstSpell('black_king_bar', spell)?.result,
        ),
    );
    expect(stopped).toEqual([]);
  });

  it('give the trait of disables only to a hero with one that debuff immunity does not fail against', () => {
    const wrong = ENTRIES.filter(
      ([, hero]) =>
        hero.traits.disables &&
        !Object.keys(hero.spells).some(
          spell =>
            spellDoesAny(spell, DISABLES) &&
            !spellMechanicsOf(spell).piercesImmunity,
        ),
    );
    expect(wrong.map(([key]) => key)).toEqual([]);
  });

  it('give the trait of passives only to a hero whose passive decides something', () => {
    const wrong = ENTRIES.filter(
      ([, hero]) =>
        hero.traits.passives &&
        !Object.keys({...hero.spells, ...hero.defences}).some(worksPassively),
    );
    expect(wrong.map(([key]) => key)).toEqual([]);
  });
});
