import type {HeroKnowledge} from '../types';

export const vengefulspirit: HeroKnowledge = {
  jobs: ['save', 'controller'],
  peak: 'mid',
  traits: {disables: 'minor', physical: 'minor'},
  spells: {
    vengefulspirit_nether_swap: {
      uses: ['fight', 'kill'],
      effects: ['displace', 'save'],
    },
    vengefulspirit_magic_missile: {
      uses: ['fight', 'kill', 'lane'],
      effects: ['stun'],
    },
    vengefulspirit_wave_of_terror: {
      uses: ['lane', 'fight'],
      effects: ['weaken'],
    },
    vengefulspirit_command_aura: {uses: ['fight'], effects: ['buff']},
  },
  defences: {},
  keyItems: ['ultimate_scepter', 'solar_crest', 'force_staff'],
  answers: {
    core: [
      {
        item: 'sphere',
        reason: 'spell_block',
        spell: 'vengefulspirit_nether_swap',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'vengefulspirit_magic_missile',
      },
    ],
    support: [
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'vengefulspirit_magic_missile',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'vengefulspirit_magic_missile',
      },
    ],
  },
};
