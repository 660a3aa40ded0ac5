import type {HeroKnowledge} from '../types';

export const clinkz: HeroKnowledge = {
  jobs: ['assassin', 'carry', 'split_pusher'],
  peak: 'mid',
  traits: {physical: 'major', invisibility: 'major'},
  spells: {
    clinkz_strafe: {uses: ['kill', 'fight'], effects: ['attacks']},
    clinkz_wind_walk: {uses: ['kill'], effects: ['invisibility', 'summons']},
    clinkz_searing_arrows: {uses: ['lane'], effects: ['attacks']},
    clinkz_death_pact: {uses: ['lane'], effects: ['heal']},
  },
  defences: {clinkz_wind_walk: ['escape']},
  keyItems: ['desolator', 'orchid', 'black_king_bar'],
  answers: {
    core: [
      {item: 'dust', reason: 'detection', spell: 'clinkz_wind_walk'},
      {item: 'gem', reason: 'detection', spell: 'clinkz_wind_walk'},
      {item: 'heavens_halberd', reason: 'disarm', spell: 'clinkz_strafe'},
      {item: 'assault', reason: 'armor', spell: 'clinkz_strafe'},
    ],
    support: [
      {item: 'ward_sentry', reason: 'detection', spell: 'clinkz_wind_walk'},
      {item: 'dust', reason: 'detection', spell: 'clinkz_wind_walk'},
      {item: 'ghost', reason: 'physical_immunity', spell: 'clinkz_strafe'},
      {item: 'force_staff', reason: 'reposition', spell: 'clinkz_strafe'},
    ],
  },
};
