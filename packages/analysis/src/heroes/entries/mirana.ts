import type {HeroKnowledge} from '../types';

export const mirana: HeroKnowledge = {
  jobs: ['controller', 'global'],
  peak: 'mid',
  traits: {
    disables: 'minor',
    invisibility: 'minor',
    mobility: 'minor',
    magic: 'minor',
  },
  spells: {
    mirana_arrow: {uses: ['kill', 'fight'], effects: ['stun']},
    mirana_invis: {uses: ['fight'], effects: ['invisibility', 'save']},
    mirana_starfall: {uses: ['lane', 'fight'], effects: ['burst']},
  },
  defences: {mirana_leap: ['escape']},
  keyItems: ['cyclone', 'force_staff', 'guardian_greaves'],
  answers: {
    core: [
      {item: 'dust', reason: 'detection', spell: 'mirana_invis'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'mirana_arrow',
      },
      {item: 'orchid', reason: 'lockdown', spell: 'mirana_leap'},
    ],
    support: [
      {item: 'ward_sentry', reason: 'detection', spell: 'mirana_invis'},
      {item: 'dust', reason: 'detection', spell: 'mirana_invis'},
      {item: 'cyclone', reason: 'dodge', spell: 'mirana_arrow'},
      {item: 'rod_of_atos', reason: 'lockdown', spell: 'mirana_leap'},
    ],
  },
};
