import type {HeroKnowledge} from '../types';

export const skywrathMage: HeroKnowledge = {
  jobs: ['nuker', 'controller'],
  peak: 'early',
  traits: {disables: 'minor', magic: 'major', needs_mana: 'minor'},
  spells: {
    skywrath_mage_mystic_flare: {uses: ['kill', 'fight'], effects: ['burst']},
    skywrath_mage_ancient_seal: {
      uses: ['kill', 'fight'],
      effects: ['silence', 'weaken'],
    },
    skywrath_mage_arcane_bolt: {uses: ['lane'], effects: ['damage']},
    skywrath_mage_concussive_shot: {uses: ['lane', 'kill'], effects: ['slow']},
  },
  defences: {},
  keyItems: ['rod_of_atos', 'aether_lens', 'force_staff'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'skywrath_mage_ancient_seal',
      },
      {item: 'manta', reason: 'dispel', spell: 'skywrath_mage_ancient_seal'},
      {
        item: 'lotus_orb',
        reason: 'spell_reflect',
        spell: 'skywrath_mage_ancient_seal',
      },
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'skywrath_mage_mystic_flare',
      },
      {
        item: 'hurricane_pike',
        reason: 'reposition',
        spell: 'skywrath_mage_mystic_flare',
      },
    ],
    support: [
      {item: 'cyclone', reason: 'dispel', spell: 'skywrath_mage_ancient_seal'},
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'skywrath_mage_mystic_flare',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'skywrath_mage_mystic_flare',
      },
    ],
  },
};
