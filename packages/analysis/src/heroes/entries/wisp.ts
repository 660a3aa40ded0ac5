import type {HeroKnowledge} from '../types';

export const wisp: HeroKnowledge = {
  jobs: ['healer', 'save', 'global'],
  peak: 'mid',
  traits: {healing: 'minor'},
  spells: {
    wisp_relocate: {uses: ['fight', 'kill'], effects: ['save', 'mobility']},
    wisp_tether: {uses: ['fight', 'lane'], effects: ['heal']},
    wisp_overcharge: {uses: ['fight'], effects: ['buff']},
    wisp_spirits: {uses: ['lane'], effects: ['damage']},
  },
  defences: {wisp_tether: ['escape']},
  keyItems: ['holy_locket', 'mekansm', 'glimmer_cape'],
  answers: {
    core: [
      {item: 'spirit_vessel', reason: 'anti_heal', spell: 'wisp_tether'},
      {item: 'skadi', reason: 'anti_heal', spell: 'wisp_tether'},
      {item: 'blink', reason: 'close_gap', spell: 'wisp_tether'},
      {item: 'orchid', reason: 'lockdown', spell: 'wisp_relocate'},
      {item: 'sheepstick', reason: 'lockdown', spell: 'wisp_relocate'},
    ],
    support: [
      {item: 'spirit_vessel', reason: 'anti_heal', spell: 'wisp_tether'},
    ],
  },
};
