import type {HeroKnowledge} from '../types';

export const pugna: HeroKnowledge = {
  jobs: ['nuker', 'save', 'pusher'],
  peak: 'early',
  traits: {magic: 'major', healing: 'minor'},
  spells: {
    pugna_life_drain: {
      uses: ['fight', 'kill'],
      effects: ['damage_over_time', 'heal'],
    },
    pugna_decrepify: {
      uses: ['fight', 'kill'],
      effects: ['save', 'disarm', 'slow'],
    },
    pugna_nether_ward: {uses: ['fight'], effects: ['damage']},
    pugna_nether_blast: {uses: ['lane'], effects: ['burst']},
  },
  defences: {pugna_decrepify: ['physical_immunity']},
  keyItems: ['aether_lens', 'glimmer_cape', 'force_staff'],
  answers: {
    core: [
      {item: 'nullifier', reason: 'purge', spell: 'pugna_decrepify'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'pugna_decrepify',
      },
      {item: 'lotus_orb', reason: 'spell_reflect', spell: 'pugna_life_drain'},
      {item: 'pipe', reason: 'magic_barrier', spell: 'pugna_life_drain'},
    ],
    support: [
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'pugna_life_drain',
      },
      {item: 'cyclone', reason: 'interrupt', spell: 'pugna_life_drain'},
    ],
  },
};
