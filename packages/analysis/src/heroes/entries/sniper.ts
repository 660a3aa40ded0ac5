import type {HeroKnowledge} from '../types';

export const sniper: HeroKnowledge = {
  jobs: ['carry'],
  peak: 'late',
  traits: {physical: 'major'},
  spells: {
    sniper_take_aim: {uses: ['fight'], effects: ['attacks']},
    sniper_shrapnel: {uses: ['lane', 'fight'], effects: ['slow', 'damage']},
    sniper_assassinate: {uses: ['kill'], effects: ['burst']},
    sniper_headshot: {uses: ['lane'], effects: ['attacks', 'slow']},
  },
  defences: {},
  keyItems: ['hurricane_pike', 'maelstrom', 'black_king_bar'],
  answers: {
    core: [
      {item: 'blink', reason: 'close_gap', spell: 'sniper_take_aim'},
      {item: 'heavens_halberd', reason: 'disarm', spell: 'sniper_take_aim'},
      {item: 'butterfly', reason: 'evasion', spell: 'sniper_take_aim'},
      {item: 'sphere', reason: 'spell_block', spell: 'sniper_assassinate'},
    ],
    support: [
      {item: 'ghost', reason: 'physical_immunity', spell: 'sniper_take_aim'},
      {item: 'solar_crest', reason: 'armor', spell: 'sniper_take_aim'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'sniper_assassinate',
      },
    ],
  },
};
