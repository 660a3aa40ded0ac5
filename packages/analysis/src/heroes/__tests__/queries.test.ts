import {describe, expect, it} from 'vitest';
import {HEROES} from '../../game/heroes';
import {itemByKey} from '../../game/items';
import {ATTACKS} from '../../match/damage';
import {
  castNormOf,
  damageSourceOf,
  decidingSpellsOf,
  fightJobsOf,
  heroInGameOf,
  heroKnowledgeOf,
  isWrongDefence,
  itemAgainstSpell,
  itemAnswersTo,
  itemsThatStop,
  lineupThreatsOf,
  matchupLeanOf,
  ownDefencesAgainst,
  spellMechanicsOf,
  spellOwnerOf,
} from '..';

const id = key => HEROES.find(hero => hero.key === key).id;
const UNKNOWN = 9999;

describe('what stops a spell', () => {
  it.each([
    ['black_king_bar', 'lion_voodoo', 'stops'],
    ['black_king_bar', 'lina_laguna_blade', 'reduces'],
    ['black_king_bar', 'axe_berserkers_call', 'fails'],
    ['black_king_bar', 'spirit_breaker_charge_of_darkness', 'fails'],
    ['black_king_bar', 'treant_overgrowth', 'removes'],
    ['black_king_bar', 'rattletrap_power_cogs', undefined],
    ['black_king_bar', 'riki_smoke_screen', 'stops'],
    ['sphere', 'doom_bringer_doom', 'stops'],
    ['sphere', 'axe_berserkers_call', undefined],
    ['sphere', 'lion_impale', undefined],
    ['manta', 'skywrath_mage_ancient_seal', 'removes'],
    ['manta', 'doom_bringer_doom', 'fails'],
    ['manta', 'bane_nightmare', undefined],
    ['ghost', 'juggernaut_omni_slash', 'stops'],
    ['ghost', 'muerta_pierce_the_veil', undefined],
  ])('%s against %s: %s', (item, spell, result) => {
    expect(itemAgainstSpell(item, spell)?.result).toBe(result);
  });

  it('lists only the items that work', () => {
    expect(
      itemsThatStop('bane_fiends_grip').map(({defence}) => defence),
    ).toEqual(['sphere']);
  });

  it("knows that Berserker's Call goes through Rage, and Hex does not", () => {
    const rageAgainst = spell =>
      ownDefencesAgainst(id('life_stealer'), spell)[0];
    expect(rageAgainst('axe_berserkers_call')).toMatchObject({
      defence: 'life_stealer_rage',
      result: 'fails',
    });
    expect(rageAgainst('lion_voodoo').result).toBe('stops');
  });

  it('does not let a silenced hero cast its own dispel', () => {
    expect(
      ownDefencesAgainst(id('life_stealer'), 'silencer_global_silence')[0]
        .result,
    ).toBe('fails');
  });

  it('finds one ultimate in a kit whose slots are out of order', () => {
    expect(spellMechanicsOf('ogre_magi_multicast').isUltimate).toBe(true);
    expect(spellMechanicsOf('ogre_magi_dumb_luck').isUltimate).toBe(false);
  });
});

describe('answers to an enemy', () => {
  const answers = (enemy, hero, position) =>
    itemAnswersTo(id(enemy), id(hero), position).map(({item}) => item);

  it('suit the hero and its position', () => {
    expect(answers('phantom_assassin', 'juggernaut', 1)[0]).toBe(
      'monkey_king_bar',
    );
    expect(answers('phantom_assassin', 'axe', 3)).not.toContain(
      'monkey_king_bar',
    );
    expect(answers('phantom_assassin', 'crystal_maiden', 5)[0]).toBe('ghost');
  });

  it('fall back on safe items for a hero played out of its role', () => {
    expect(answers('lion', 'crystal_maiden', 1)).toEqual(['black_king_bar']);
  });
});

describe('damage sources', () => {
  it.each([
    [ATTACKS, 'attack', null, 'physical'],
    ['axe_counter_helix', 'spell', id('axe'), 'pure'],
    ['sandking_epicenter', 'spell', id('sand_king'), 'magical'],
    ['radiance', 'item', null, 'magical'],
    ['blade_mail', 'item', null, null],
    ['npc_dota_lone_druid_bear4', 'summon', id('lone_druid'), 'physical'],
  ])('%s', (key, kind, heroId, damageType) => {
    expect(damageSourceOf(key)).toMatchObject({kind, heroId, damageType});
  });

  it('know the owner of a retired spell', () => {
    expect(spellOwnerOf('tinker_defense_matrix')).toBe(id('tinker'));
  });
});

describe('heroes in a game', () => {
  const gameOf = (hero, patch, items = []) => ({
    patch,
    timeline: null,
    players: [{heroId: id(hero), skills: [], items}],
  });

  it('have only the spells of their patch', () => {
    expect(heroInGameOf(gameOf('clinkz', '7.41'), 0).spells).toContain(
      'clinkz_searing_arrows',
    );
    expect(heroInGameOf(gameOf('clinkz', '7.38'), 0).spells).not.toContain(
      'clinkz_searing_arrows',
    );
    expect(heroInGameOf(gameOf('clinkz', null), 0).spells).toContain(
      'clinkz_searing_arrows',
    );
  });

  it('hold the parts of an upgraded item', () => {
    expect(
      heroInGameOf(
        gameOf('axe', '7.41', [itemByKey('overwhelming_blink').id]),
        0,
      ).items,
    ).toContain('blink');
  });

  it('have a cast norm only in a patch with games', () => {
    expect(castNormOf('earthshaker_fissure', '7.40').died.rate).toBeGreaterThan(
      0.8,
    );
    expect(castNormOf('earthshaker_fissure', '7.20')).toBeUndefined();
  });

  it('have jobs that follow the position', () => {
    expect(fightJobsOf(id('windrunner'), 1)[0]).toBe('carry');
    expect(fightJobsOf(id('windrunner'), 4)[0]).toBe('controller');
  });
});

describe('line-ups and matchups', () => {
  it('name the threats and who brings them', () => {
    const threats = lineupThreatsOf(
      ['zuus', 'lina', 'riki', 'ursa', 'drow_ranger'].map(id),
    );
    expect(threats.map(({threat, from}) => [threat.name, from])).toEqual([
      ['magic', [id('zuus'), id('lina')]],
      ['invisibility', [id('riki')]],
    ]);
  });

  it('lean toward the kit that answers the other, from either side', () => {
    expect(
      matchupLeanOf(id('ancient_apparition'), id('alchemist')),
    ).toMatchObject({
      lean: 1,
      edges: [{trait: 'healing', spell: 'ancient_apparition_ice_blast'}],
    });
    expect(matchupLeanOf(id('alchemist'), id('ancient_apparition')).lean).toBe(
      -1,
    );
  });
});

it('knows nothing of an unknown hero or spell', () => {
  expect(
    [
      heroKnowledgeOf(UNKNOWN),
      fightJobsOf(UNKNOWN, 1),
      decidingSpellsOf(UNKNOWN, 'fight'),
      ownDefencesAgainst(UNKNOWN, 'lion_voodoo'),
      itemAnswersTo(UNKNOWN, 1, 1),
      itemAnswersTo(1, UNKNOWN, 1),
      matchupLeanOf(1, UNKNOWN),
      spellMechanicsOf('new_spell'),
      damageSourceOf('new_spell'),
    ].filter(known => known !== undefined),
  ).toEqual([]);
});

it.each([
  ['antimage', 'antimage_counterspell', 'tidehunter_ravage', true],
  ['antimage', 'antimage_counterspell', 'lion_voodoo', false],
  ['life_stealer', 'life_stealer_rage', 'axe_berserkers_call', true],
  ['earthshaker', 'earthshaker_fissure', 'tidehunter_ravage', false],
])(
  "%s's %s as the wrong defence against %s: %s",
  (hero, own, theirs, wrong) => {
    expect(isWrongDefence(id(hero), own, theirs)).toBe(wrong);
  },
);
