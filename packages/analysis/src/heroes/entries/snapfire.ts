import type {HeroKnowledge} from '../types';

export const snapfire: HeroKnowledge = {
  jobs: ['nuker', 'controller'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor'},
  spells: {
    snapfire_mortimer_kisses: {
      uses: ['fight', 'kill'],
      effects: ['damage', 'slow'],
    },
    snapfire_firesnap_cookie: {
      uses: ['fight', 'kill', 'lane'],
      effects: ['stun', 'save'],
    },
    snapfire_scatterblast: {uses: ['lane'], effects: ['burst', 'slow']},
    snapfire_lil_shredder: {uses: ['fight'], effects: ['attacks', 'weaken']},
  },
  defences: {snapfire_firesnap_cookie: ['escape']},
  keyItems: ['force_staff', 'blink', 'ultimate_scepter'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'snapfire_mortimer_kisses',
      },
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'snapfire_mortimer_kisses',
      },
    ],
    support: [
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'snapfire_mortimer_kisses',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'snapfire_mortimer_kisses',
      },
    ],
  },
};
