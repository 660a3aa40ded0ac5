import type {HeroKnowledge} from '../types';

export const nyxAssassin: HeroKnowledge = {
  jobs: ['assassin', 'controller'],
  peak: 'mid',
  traits: {
    disables: 'minor',
    invisibility: 'major',
    magic: 'minor',
    returned_damage: 'minor',
    mana_burn: 'minor',
  },
  spells: {
    nyx_assassin_impale: {uses: ['fight', 'kill', 'lane'], effects: ['stun']},
    nyx_assassin_vendetta: {
      uses: ['kill'],
      effects: ['invisibility', 'burst', 'break'],
    },
    nyx_assassin_spiked_carapace: {
      uses: ['fight'],
      effects: ['stun', 'returned_damage'],
    },
    nyx_assassin_jolt: {
      uses: ['lane', 'kill'],
      effects: ['burst', 'mana_burn'],
    },
  },
  defences: {nyx_assassin_spiked_carapace: ['damage_reduction']},
  keyItems: ['dagon', 'blink', 'ultimate_scepter'],
  answers: {
    core: [
      {item: 'gem', reason: 'detection', spell: 'nyx_assassin_vendetta'},
      {item: 'dust', reason: 'detection', spell: 'nyx_assassin_vendetta'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'nyx_assassin_impale',
      },
    ],
    support: [
      {
        item: 'ward_sentry',
        reason: 'detection',
        spell: 'nyx_assassin_vendetta',
      },
      {item: 'dust', reason: 'detection', spell: 'nyx_assassin_vendetta'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'nyx_assassin_impale',
      },
      {item: 'force_staff', reason: 'reposition', spell: 'nyx_assassin_impale'},
    ],
  },
};
