import type {HeroKnowledge} from '../types';

export const muerta: HeroKnowledge = {
  jobs: ['carry'],
  supportJobs: ['nuker', 'controller'],
  peak: 'late',
  traits: {magic: 'minor', physical: 'minor'},
  spells: {
    muerta_pierce_the_veil: {uses: ['fight'], effects: ['attacks']},
    muerta_the_calling: {uses: ['fight', 'kill'], effects: ['silence', 'slow']},
    muerta_dead_shot: {uses: ['lane', 'kill'], effects: ['fear', 'burst']},
    muerta_gunslinger: {uses: ['fight'], effects: ['attacks']},
  },
  defences: {muerta_pierce_the_veil: ['physical_immunity']},
  keyItems: ['maelstrom', 'hurricane_pike', 'black_king_bar'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'muerta_the_calling',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'muerta_pierce_the_veil'},
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'muerta_pierce_the_veil',
      },
      {item: 'blink', reason: 'close_gap', spell: 'muerta_pierce_the_veil'},
    ],
    support: [
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'muerta_pierce_the_veil',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'muerta_pierce_the_veil',
      },
    ],
  },
};
