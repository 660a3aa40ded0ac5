import type {HeroKnowledge} from '../types';

export const batrider: HeroKnowledge = {
  jobs: ['initiator', 'controller'],
  peak: 'mid',
  traits: {magic: 'minor'},
  spells: {
    batrider_flaming_lasso: {
      uses: ['kill', 'fight'],
      effects: ['stun', 'displace'],
    },
    batrider_firefly: {uses: ['kill', 'lane'], effects: ['damage', 'mobility']},
    batrider_sticky_napalm: {uses: ['lane'], effects: ['slow', 'weaken']},
    batrider_flamebreak: {
      uses: ['kill'],
      effects: ['displace', 'damage_over_time'],
    },
  },
  defences: {batrider_firefly: ['escape']},
  keyItems: ['blink', 'force_staff', 'black_king_bar'],
  answers: {
    core: [
      {item: 'sphere', reason: 'spell_block', spell: 'batrider_flaming_lasso'},
      {
        item: 'lotus_orb',
        reason: 'spell_reflect',
        spell: 'batrider_flaming_lasso',
      },
      {
        item: 'sange_and_yasha',
        reason: 'status_resistance',
        spell: 'batrider_flaming_lasso',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'batrider_sticky_napalm',
      },
      {item: 'manta', reason: 'dispel', spell: 'batrider_sticky_napalm'},
    ],
    support: [
      {
        item: 'lotus_orb',
        reason: 'spell_reflect',
        spell: 'batrider_flaming_lasso',
      },
      {
        item: 'aeon_disk',
        reason: 'survive_burst',
        spell: 'batrider_flaming_lasso',
      },
      {item: 'cyclone', reason: 'dispel', spell: 'batrider_sticky_napalm'},
    ],
  },
};
