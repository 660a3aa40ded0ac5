import type {HeroKnowledge} from '../types';

export const grimstroke: HeroKnowledge = {
  jobs: ['controller', 'nuker'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor'},
  spells: {
    grimstroke_soul_chain: {uses: ['fight'], effects: ['leash', 'slow']},
    grimstroke_ink_creature: {
      uses: ['kill', 'fight'],
      effects: ['silence', 'damage_over_time'],
    },
    grimstroke_spirit_walk: {
      uses: ['lane', 'kill', 'fight'],
      effects: ['stun'],
    },
    grimstroke_dark_artistry: {uses: ['lane'], effects: ['damage', 'slow']},
  },
  defences: {},
  keyItems: ['aether_lens', 'blink', 'ultimate_scepter'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'grimstroke_ink_creature',
      },
      {item: 'sphere', reason: 'spell_block', spell: 'grimstroke_soul_chain'},
    ],
    support: [
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'grimstroke_ink_creature',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'grimstroke_ink_creature',
      },
    ],
  },
};
