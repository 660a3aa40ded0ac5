import type {HeroKnowledge} from '../types';

export const weaver: HeroKnowledge = {
  jobs: ['carry', 'assassin'],
  supportJobs: ['assassin'],
  peak: 'mid',
  traits: {physical: 'minor', invisibility: 'major', mobility: 'major'},
  spells: {
    weaver_the_swarm: {uses: ['fight', 'kill'], effects: ['weaken', 'damage']},
    weaver_shukuchi: {
      uses: ['lane', 'kill'],
      effects: ['invisibility', 'mobility', 'damage'],
    },
    weaver_geminate_attack: {uses: ['lane'], effects: ['attacks']},
    weaver_time_lapse: {uses: ['fight'], effects: ['save']},
  },
  defences: {
    weaver_shukuchi: ['escape'],
    weaver_time_lapse: ['strong_dispel', 'escape'],
  },
  keyItems: ['desolator', 'black_king_bar', 'maelstrom'],
  answers: {
    core: [
      {item: 'orchid', reason: 'lockdown', spell: 'weaver_time_lapse'},
      {item: 'sheepstick', reason: 'lockdown', spell: 'weaver_time_lapse'},
      {item: 'abyssal_blade', reason: 'lockdown', spell: 'weaver_time_lapse'},
      {item: 'dust', reason: 'detection', spell: 'weaver_shukuchi'},
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'weaver_geminate_attack',
      },
    ],
    support: [
      {item: 'dust', reason: 'detection', spell: 'weaver_shukuchi'},
      {item: 'ward_sentry', reason: 'detection', spell: 'weaver_shukuchi'},
      {item: 'rod_of_atos', reason: 'lockdown', spell: 'weaver_shukuchi'},
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'weaver_geminate_attack',
      },
    ],
  },
};
