import type {HeroKnowledge} from '../types';

export const rattletrap: HeroKnowledge = {
  jobs: ['initiator', 'controller'],
  peak: 'early',
  traits: {magic: 'minor'},
  spells: {
    rattletrap_hookshot: {
      uses: ['kill', 'fight'],
      effects: ['stun', 'mobility'],
    },
    rattletrap_power_cogs: {
      uses: ['fight', 'kill', 'lane'],
      effects: ['wall', 'mana_burn'],
    },
    rattletrap_battery_assault: {
      uses: ['kill', 'lane'],
      effects: ['stun', 'damage'],
    },
    rattletrap_rocket_flare: {uses: ['kill'], effects: ['damage']},
  },
  defences: {},
  keyItems: ['blade_mail', 'force_staff', 'ultimate_scepter'],
  answers: {
    core: [
      {
        item: 'hurricane_pike',
        reason: 'reposition',
        spell: 'rattletrap_power_cogs',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'rattletrap_battery_assault',
      },
    ],
    support: [
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'rattletrap_power_cogs',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'rattletrap_battery_assault',
      },
      {item: 'cyclone', reason: 'stall', spell: 'rattletrap_battery_assault'},
    ],
  },
};
