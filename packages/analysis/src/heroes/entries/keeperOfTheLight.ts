import type {HeroKnowledge} from '../types';

export const keeperOfTheLight: HeroKnowledge = {
  jobs: ['nuker', 'healer'],
  peak: 'mid',
  traits: {magic: 'minor'},
  spells: {
    keeper_of_the_light_illuminate: {
      uses: ['lane', 'fight'],
      effects: ['burst'],
    },
    keeper_of_the_light_blinding_light: {
      uses: ['fight'],
      effects: ['blind', 'displace'],
    },
    keeper_of_the_light_chakra_magic: {uses: ['lane'], effects: ['buff']},
    keeper_of_the_light_radiant_bind: {
      uses: ['kill'],
      effects: ['slow', 'weaken'],
    },
    keeper_of_the_light_spirit_form: {
      uses: ['fight'],
      effects: ['buff', 'heal'],
    },
  },
  defences: {},
  keyItems: ['force_staff', 'glimmer_cape', 'octarine_core'],
  answers: {
    core: [
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'keeper_of_the_light_illuminate',
      },
      {
        item: 'blink',
        reason: 'close_gap',
        spell: 'keeper_of_the_light_illuminate',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'keeper_of_the_light_blinding_light',
      },
      {
        item: 'manta',
        reason: 'dispel',
        spell: 'keeper_of_the_light_blinding_light',
      },
      {
        item: 'monkey_king_bar',
        reason: 'true_strike',
        spell: 'keeper_of_the_light_blinding_light',
      },
    ],
    support: [
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'keeper_of_the_light_illuminate',
      },
      {
        item: 'cyclone',
        reason: 'dispel',
        spell: 'keeper_of_the_light_radiant_bind',
      },
    ],
  },
};
