import type {HeroKnowledge} from '../types';

export const nightStalker: HeroKnowledge = {
  jobs: ['initiator', 'assassin'],
  peak: 'mid',
  traits: {disables: 'minor', physical: 'minor'},
  spells: {
    night_stalker_crippling_fear: {
      uses: ['fight', 'kill'],
      effects: ['silence', 'damage'],
    },
    night_stalker_darkness: {
      uses: ['fight', 'kill'],
      effects: ['attacks', 'mobility'],
    },
    night_stalker_void: {uses: ['lane', 'kill'], effects: ['slow', 'burst']},
  },
  defences: {},
  keyItems: ['blink', 'black_king_bar', 'echo_sabre'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'night_stalker_crippling_fear',
      },
      {
        item: 'hurricane_pike',
        reason: 'reposition',
        spell: 'night_stalker_crippling_fear',
      },
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'night_stalker_darkness',
      },
    ],
    support: [
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'night_stalker_crippling_fear',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'night_stalker_crippling_fear',
      },
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'night_stalker_darkness',
      },
    ],
  },
};
