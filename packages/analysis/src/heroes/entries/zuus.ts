import type {HeroKnowledge} from '../types';

export const zuus: HeroKnowledge = {
  jobs: ['nuker', 'global'],
  peak: 'mid',
  traits: {magic: 'major', needs_mana: 'minor'},
  spells: {
    zuus_thundergods_wrath: {
      uses: ['fight', 'kill'],
      effects: ['burst', 'detection'],
    },
    zuus_lightning_bolt: {
      uses: ['fight', 'kill', 'lane'],
      effects: ['burst', 'detection'],
    },
    zuus_arc_lightning: {uses: ['lane'], effects: ['damage']},
  },
  defences: {zuus_heavenly_jump: ['escape']},
  keyItems: ['ultimate_scepter', 'kaya', 'refresher'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'zuus_lightning_bolt',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'zuus_lightning_bolt'},
      {item: 'blink', reason: 'close_gap', spell: 'zuus_arc_lightning'},
    ],
    support: [
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'zuus_lightning_bolt',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'zuus_lightning_bolt'},
    ],
  },
};
