import type {HeroKnowledge} from '../types';

export const chaosKnight: HeroKnowledge = {
  jobs: ['carry', 'initiator'],
  peak: 'mid',
  traits: {disables: 'minor', illusions: 'major', physical: 'major'},
  spells: {
    chaos_knight_phantasm: {uses: ['fight', 'kill'], effects: ['illusions']},
    chaos_knight_reality_rift: {
      uses: ['kill', 'fight'],
      effects: ['displace', 'weaken'],
    },
    chaos_knight_chaos_bolt: {uses: ['kill', 'lane'], effects: ['stun']},
    chaos_knight_chaos_strike: {uses: ['lane'], effects: ['attacks', 'heal']},
  },
  defences: {chaos_knight_phantasm: ['basic_dispel']},
  keyItems: ['armlet', 'blink', 'manta'],
  answers: {
    core: [
      {item: 'mjollnir', reason: 'area_damage', spell: 'chaos_knight_phantasm'},
      {
        item: 'shivas_guard',
        reason: 'area_damage',
        spell: 'chaos_knight_phantasm',
      },
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'chaos_knight_phantasm',
      },
      {
        item: 'sphere',
        reason: 'spell_block',
        spell: 'chaos_knight_reality_rift',
      },
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'chaos_knight_phantasm',
      },
      {item: 'glimmer_cape', reason: 'hide', spell: 'chaos_knight_phantasm'},
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'chaos_knight_reality_rift',
      },
    ],
  },
};
