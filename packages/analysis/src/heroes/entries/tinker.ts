import type {HeroKnowledge} from '../types';

export const tinker: HeroKnowledge = {
  jobs: ['nuker', 'global', 'split_pusher'],
  peak: 'late',
  traits: {magic: 'major', needs_mana: 'major', mobility: 'minor'},
  spells: {
    tinker_laser: {
      uses: ['lane', 'kill', 'fight'],
      effects: ['burst', 'blind'],
    },
    tinker_march_of_the_machines: {
      uses: ['fight', 'lane'],
      effects: ['damage'],
    },
    tinker_rearm: {uses: ['fight'], effects: ['buff']},
    tinker_keen_teleport: {uses: ['fight'], effects: ['mobility']},
  },
  defences: {},
  keyItems: ['blink', 'ultimate_scepter', 'kaya_and_sange'],
  answers: {
    core: [
      {item: 'orchid', reason: 'lockdown', spell: 'tinker_rearm'},
      {item: 'sheepstick', reason: 'lockdown', spell: 'tinker_rearm'},
      {item: 'blink', reason: 'close_gap', spell: 'tinker_rearm'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'tinker_laser',
      },
      {item: 'monkey_king_bar', reason: 'true_strike', spell: 'tinker_laser'},
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'tinker_march_of_the_machines',
      },
    ],
    support: [
      {item: 'cyclone', reason: 'interrupt', spell: 'tinker_rearm'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'tinker_march_of_the_machines',
      },
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'tinker_march_of_the_machines',
      },
    ],
  },
};
