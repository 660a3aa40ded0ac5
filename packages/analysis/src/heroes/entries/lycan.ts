import type {HeroKnowledge} from '../types';

export const lycan: HeroKnowledge = {
  jobs: ['pusher', 'split_pusher', 'carry'],
  peak: 'mid',
  traits: {summons: 'major', physical: 'minor'},
  spells: {
    lycan_shapeshift: {
      uses: ['fight', 'kill'],
      effects: ['attacks', 'mobility'],
    },
    lycan_summon_wolves: {uses: ['lane', 'kill'], effects: ['summons']},
    lycan_howl: {uses: ['fight'], effects: ['weaken']},
  },
  defences: {lycan_shapeshift: ['escape']},
  keyItems: ['helm_of_the_dominator', 'assault', 'black_king_bar'],
  answers: {
    core: [
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'lycan_summon_wolves',
      },
      {
        item: 'shivas_guard',
        reason: 'area_damage',
        spell: 'lycan_summon_wolves',
      },
      {item: 'assault', reason: 'armor', spell: 'lycan_summon_wolves'},
      {item: 'heavens_halberd', reason: 'disarm', spell: 'lycan_shapeshift'},
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'lycan_summon_wolves',
      },
      {item: 'cyclone', reason: 'stall', spell: 'lycan_shapeshift'},
      {item: 'glimmer_cape', reason: 'hide', spell: 'lycan_shapeshift'},
    ],
  },
};
