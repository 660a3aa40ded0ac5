import type {HeroKnowledge} from '../types';

export const axe: HeroKnowledge = {
  jobs: ['initiator', 'frontliner'],
  peak: 'mid',
  traits: {
    returned_damage: 'major',
    clears_illusions: 'major',
    passives: 'minor',
  },
  spells: {
    axe_berserkers_call: {uses: ['fight', 'kill'], effects: ['taunt']},
    axe_culling_blade: {uses: ['kill'], effects: ['burst']},
    axe_counter_helix: {uses: ['fight', 'lane'], effects: ['damage']},
    axe_battle_hunger: {uses: ['lane'], effects: ['damage_over_time', 'slow']},
  },
  defences: {},
  keyItems: ['blink', 'blade_mail', 'black_king_bar'],
  answers: {
    core: [
      {
        item: 'sange_and_yasha',
        reason: 'status_resistance',
        spell: 'axe_berserkers_call',
      },
      {
        item: 'aeon_disk',
        reason: 'survive_burst',
        spell: 'axe_berserkers_call',
      },
      {item: 'silver_edge', reason: 'break', spell: 'axe_counter_helix'},
    ],
    support: [
      {item: 'force_staff', reason: 'reposition', spell: 'axe_berserkers_call'},
      {item: 'glimmer_cape', reason: 'hide', spell: 'axe_berserkers_call'},
      {
        item: 'aeon_disk',
        reason: 'survive_burst',
        spell: 'axe_berserkers_call',
      },
      {item: 'cyclone', reason: 'dispel', spell: 'axe_battle_hunger'},
    ],
  },
};
