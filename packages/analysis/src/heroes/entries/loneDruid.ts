import type {HeroKnowledge} from '../types';

export const loneDruid: HeroKnowledge = {
  jobs: ['carry', 'pusher', 'split_pusher'],
  peak: 'mid',
  traits: {summons: 'major', physical: 'minor'},
  spells: {
    lone_druid_spirit_bear: {
      uses: ['lane', 'fight', 'kill'],
      effects: ['summons', 'attacks'],
    },
    lone_druid_entangle: {uses: ['kill', 'fight'], effects: ['root']},
    lone_druid_savage_roar: {uses: ['fight'], effects: ['fear']},
    lone_druid_true_form: {uses: ['fight'], effects: ['buff']},
  },
  defences: {},
  keyItems: ['maelstrom', 'diffusal_blade', 'ultimate_scepter'],
  answers: {
    core: [
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'lone_druid_spirit_bear',
      },
      {item: 'assault', reason: 'armor', spell: 'lone_druid_spirit_bear'},
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'lone_druid_spirit_bear',
      },
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'lone_druid_spirit_bear',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'lone_druid_spirit_bear',
      },
      {item: 'solar_crest', reason: 'armor', spell: 'lone_druid_spirit_bear'},
    ],
  },
};
