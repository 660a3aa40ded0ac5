import type {HeroKnowledge} from '../types';

export const nevermore: HeroKnowledge = {
  jobs: ['carry', 'nuker'],
  peak: 'mid',
  traits: {physical: 'major', magic: 'minor'},
  spells: {
    nevermore_requiem: {uses: ['fight', 'kill'], effects: ['fear', 'burst']},
    nevermore_shadowraze1: {uses: ['lane', 'kill'], effects: ['burst']},
    nevermore_shadowraze2: {uses: ['lane', 'kill'], effects: ['burst']},
    nevermore_shadowraze3: {uses: ['lane', 'kill'], effects: ['burst']},
    nevermore_dark_lord: {uses: ['fight'], effects: ['weaken']},
  },
  defences: {},
  keyItems: ['black_king_bar', 'hurricane_pike', 'blink'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'nevermore_requiem',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'nevermore_requiem'},
      {item: 'assault', reason: 'armor', spell: 'nevermore_dark_lord'},
      {item: 'heavens_halberd', reason: 'disarm', spell: 'nevermore_dark_lord'},
    ],
    support: [
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'nevermore_requiem',
      },
      {item: 'cyclone', reason: 'dodge', spell: 'nevermore_requiem'},
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'nevermore_dark_lord',
      },
    ],
  },
};
