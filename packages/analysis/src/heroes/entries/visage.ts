import type {HeroKnowledge} from '../types';

export const visage: HeroKnowledge = {
  jobs: ['pusher', 'nuker'],
  peak: 'mid',
  traits: {summons: 'major', physical: 'minor', passives: 'minor'},
  spells: {
    visage_summon_familiars: {uses: ['fight', 'kill'], effects: ['summons']},
    visage_soul_assumption: {uses: ['fight', 'kill'], effects: ['burst']},
    visage_grave_chill: {uses: ['lane', 'kill'], effects: ['slow']},
    visage_stone_form_self_cast: {uses: ['fight', 'kill'], effects: ['stun']},
  },
  defences: {visage_gravekeepers_cloak: ['damage_reduction']},
  keyItems: ['pipe', 'boots_of_bearing', 'assault'],
  answers: {
    core: [
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'visage_summon_familiars',
      },
      {item: 'assault', reason: 'armor', spell: 'visage_summon_familiars'},
      {
        item: 'shivas_guard',
        reason: 'area_damage',
        spell: 'visage_summon_familiars',
      },
      {
        item: 'silver_edge',
        reason: 'break',
        spell: 'visage_gravekeepers_cloak',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'visage_soul_assumption'},
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'visage_summon_familiars',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'visage_soul_assumption',
      },
    ],
  },
};
