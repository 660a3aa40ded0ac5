import type {HeroKnowledge} from '../types';

export const dazzle: HeroKnowledge = {
  jobs: ['save', 'healer'],
  peak: 'mid',
  traits: {healing: 'minor', physical: 'minor'},
  spells: {
    dazzle_shallow_grave: {uses: ['fight'], effects: ['save']},
    dazzle_shadow_wave: {uses: ['fight', 'lane'], effects: ['heal', 'damage']},
    dazzle_poison_touch: {
      uses: ['lane', 'kill'],
      effects: ['slow', 'damage_over_time'],
    },
    dazzle_nothl_projection: {uses: ['fight'], effects: ['buff']},
  },
  defences: {dazzle_shallow_grave: ['cheats_death']},
  keyItems: ['holy_locket', 'glimmer_cape', 'aether_lens'],
  answers: {
    core: [
      {item: 'orchid', reason: 'lockdown', spell: 'dazzle_shallow_grave'},
      {item: 'sheepstick', reason: 'lockdown', spell: 'dazzle_shallow_grave'},
      {item: 'blink', reason: 'close_gap', spell: 'dazzle_shallow_grave'},
      {item: 'spirit_vessel', reason: 'anti_heal', spell: 'dazzle_shadow_wave'},
    ],
    support: [
      {item: 'spirit_vessel', reason: 'anti_heal', spell: 'dazzle_shadow_wave'},
      {item: 'cyclone', reason: 'dispel', spell: 'dazzle_poison_touch'},
      {item: 'force_staff', reason: 'reposition', spell: 'dazzle_poison_touch'},
    ],
  },
};
