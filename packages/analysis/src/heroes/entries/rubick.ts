import type {HeroKnowledge} from '../types';

export const rubick: HeroKnowledge = {
  jobs: ['controller', 'nuker'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor'},
  spells: {
    rubick_spell_steal: {uses: ['fight'], effects: ['buff']},
    rubick_telekinesis: {
      uses: ['fight', 'kill'],
      effects: ['stun', 'displace'],
    },
    rubick_fade_bolt: {uses: ['lane'], effects: ['damage', 'weaken']},
  },
  defences: {},
  keyItems: ['aether_lens', 'blink', 'force_staff'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'rubick_telekinesis',
      },
      {item: 'sphere', reason: 'spell_block', spell: 'rubick_telekinesis'},
    ],
    support: [
      {item: 'force_staff', reason: 'reposition', spell: 'rubick_telekinesis'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'rubick_fade_bolt',
      },
    ],
  },
};
