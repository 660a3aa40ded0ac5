import type {HeroKnowledge} from '../types';

export const shadowShaman: HeroKnowledge = {
  jobs: ['controller', 'pusher'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor', summons: 'minor'},
  spells: {
    shadow_shaman_shackles: {
      uses: ['kill', 'fight', 'lane'],
      effects: ['stun', 'damage_over_time'],
    },
    shadow_shaman_voodoo: {uses: ['fight', 'kill'], effects: ['hex']},
    shadow_shaman_mass_serpent_ward: {
      uses: ['fight'],
      effects: ['summons', 'damage'],
    },
    shadow_shaman_ether_shock: {uses: ['lane'], effects: ['burst']},
  },
  defences: {},
  keyItems: ['blink', 'aether_lens', 'ultimate_scepter'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'shadow_shaman_voodoo',
      },
      {item: 'sphere', reason: 'spell_block', spell: 'shadow_shaman_voodoo'},
      {
        item: 'lotus_orb',
        reason: 'spell_reflect',
        spell: 'shadow_shaman_shackles',
      },
    ],
    support: [
      {
        item: 'lotus_orb',
        reason: 'spell_reflect',
        spell: 'shadow_shaman_voodoo',
      },
      {item: 'cyclone', reason: 'interrupt', spell: 'shadow_shaman_shackles'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'shadow_shaman_shackles',
      },
    ],
  },
};
