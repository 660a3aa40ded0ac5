import type {HeroKnowledge} from '../types';

export const templarAssassin: HeroKnowledge = {
  jobs: ['carry', 'pusher'],
  peak: 'mid',
  traits: {physical: 'major', invisibility: 'minor'},
  spells: {
    templar_assassin_meld: {
      uses: ['kill', 'fight'],
      effects: ['attacks', 'weaken', 'invisibility'],
    },
    templar_assassin_refraction: {
      uses: ['lane', 'fight'],
      effects: ['attacks', 'buff'],
    },
    templar_assassin_psi_blades: {uses: ['lane'], effects: ['attacks']},
    templar_assassin_trap: {uses: ['kill'], effects: ['slow']},
  },
  defences: {templar_assassin_refraction: ['damage_reduction']},
  keyItems: ['desolator', 'blink', 'black_king_bar'],
  answers: {
    core: [
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'templar_assassin_meld',
      },
      {item: 'assault', reason: 'armor', spell: 'templar_assassin_meld'},
      {item: 'dust', reason: 'detection', spell: 'templar_assassin_meld'},
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'templar_assassin_meld',
      },
      {
        item: 'ward_sentry',
        reason: 'detection',
        spell: 'templar_assassin_meld',
      },
      {item: 'solar_crest', reason: 'armor', spell: 'templar_assassin_meld'},
    ],
  },
};
