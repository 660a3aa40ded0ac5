import type {HeroKnowledge} from '../types';

export const warlock: HeroKnowledge = {
  jobs: ['controller', 'healer'],
  peak: 'mid',
  traits: {
    magic: 'minor',
    summons: 'minor',
    healing: 'minor',
    clears_illusions: 'minor',
  },
  spells: {
    warlock_rain_of_chaos: {uses: ['fight'], effects: ['stun', 'summons']},
    warlock_fatal_bonds: {uses: ['fight', 'lane'], effects: ['weaken']},
    warlock_upheaval: {uses: ['fight'], effects: ['slow']},
    warlock_shadow_word: {
      uses: ['lane'],
      effects: ['heal', 'damage_over_time'],
    },
  },
  defences: {},
  keyItems: ['glimmer_cape', 'ultimate_scepter', 'refresher'],
  answers: {
    core: [
      {item: 'manta', reason: 'dispel', spell: 'warlock_fatal_bonds'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'warlock_upheaval',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'warlock_upheaval'},
    ],
    support: [
      {
        item: 'guardian_greaves',
        reason: 'dispel',
        spell: 'warlock_fatal_bonds',
      },
      {item: 'cyclone', reason: 'dispel', spell: 'warlock_fatal_bonds'},
      {item: 'force_staff', reason: 'reposition', spell: 'warlock_upheaval'},
    ],
  },
};
