import type {HeroKnowledge} from '../types';

export const beastmaster: HeroKnowledge = {
  jobs: ['initiator', 'pusher'],
  peak: 'mid',
  traits: {summons: 'major', physical: 'minor'},
  spells: {
    beastmaster_primal_roar: {uses: ['kill', 'fight'], effects: ['stun']},
    beastmaster_wild_axes: {
      uses: ['lane', 'fight'],
      effects: ['damage', 'weaken'],
    },
    beastmaster_summon_razorback: {
      uses: ['lane'],
      effects: ['summons', 'slow'],
    },
    beastmaster_summon_raptor: {uses: ['kill'], effects: ['summons', 'root']},
  },
  defences: {},
  keyItems: ['helm_of_the_dominator', 'ultimate_scepter', 'blink'],
  answers: {
    core: [
      {item: 'sphere', reason: 'spell_block', spell: 'beastmaster_primal_roar'},
      {
        item: 'lotus_orb',
        reason: 'spell_reflect',
        spell: 'beastmaster_primal_roar',
      },
      {
        item: 'sange_and_yasha',
        reason: 'status_resistance',
        spell: 'beastmaster_primal_roar',
      },
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'beastmaster_summon_razorback',
      },
      {
        item: 'shivas_guard',
        reason: 'area_damage',
        spell: 'beastmaster_summon_razorback',
      },
    ],
    support: [
      {
        item: 'aeon_disk',
        reason: 'survive_burst',
        spell: 'beastmaster_primal_roar',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'beastmaster_primal_roar',
      },
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'beastmaster_summon_razorback',
      },
    ],
  },
};
