import type {HeroKnowledge} from '../types';

export const kunkka: HeroKnowledge = {
  jobs: ['initiator', 'frontliner'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor', clears_illusions: 'minor'},
  spells: {
    kunkka_ghostship: {uses: ['fight'], effects: ['stun', 'buff']},
    kunkka_x_marks_the_spot: {uses: ['kill', 'fight'], effects: ['displace']},
    kunkka_torrent: {
      uses: ['kill', 'fight', 'lane'],
      effects: ['stun', 'slow'],
    },
    kunkka_tidebringer: {uses: ['lane'], effects: ['attacks']},
  },
  defences: {},
  keyItems: ['blade_mail', 'black_king_bar', 'ultimate_scepter'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'kunkka_x_marks_the_spot',
      },
      {item: 'sphere', reason: 'spell_block', spell: 'kunkka_x_marks_the_spot'},
      {item: 'pipe', reason: 'magic_barrier', spell: 'kunkka_ghostship'},
    ],
    support: [
      {item: 'cyclone', reason: 'dodge', spell: 'kunkka_ghostship'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'kunkka_ghostship',
      },
    ],
  },
};
