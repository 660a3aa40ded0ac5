import type {HeroKnowledge} from '../types';

export const tidehunter: HeroKnowledge = {
  jobs: ['initiator', 'frontliner'],
  peak: 'mid',
  traits: {disables: 'minor', passives: 'minor'},
  spells: {
    tidehunter_ravage: {uses: ['fight'], effects: ['stun']},
    tidehunter_anchor_smash: {
      uses: ['lane', 'fight'],
      effects: ['damage', 'weaken'],
    },
    tidehunter_gush: {uses: ['kill', 'lane'], effects: ['slow', 'weaken']},
  },
  defences: {tidehunter_kraken_shell: ['damage_reduction']},
  keyItems: ['blink', 'pipe', 'refresher'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'tidehunter_ravage',
      },
      {item: 'silver_edge', reason: 'break', spell: 'tidehunter_kraken_shell'},
    ],
    support: [
      {item: 'aeon_disk', reason: 'survive_burst', spell: 'tidehunter_ravage'},
      {item: 'cyclone', reason: 'dodge', spell: 'tidehunter_ravage'},
    ],
  },
};
