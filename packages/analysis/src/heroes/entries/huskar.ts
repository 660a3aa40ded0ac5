import type {HeroKnowledge} from '../types';

export const huskar: HeroKnowledge = {
  jobs: ['frontliner', 'carry'],
  peak: 'early',
  traits: {healing: 'major', passives: 'major', magic: 'minor'},
  spells: {
    huskar_life_break: {uses: ['kill', 'fight'], effects: ['burst', 'slow']},
    huskar_burning_spear: {
      uses: ['lane', 'fight'],
      effects: ['damage_over_time'],
    },
    huskar_berserkers_blood: {
      uses: ['lane', 'fight'],
      effects: ['heal', 'attacks'],
    },
    huskar_inner_fire: {uses: ['fight'], effects: ['silence', 'displace']},
  },
  defences: {huskar_life_break: ['basic_dispel']},
  keyItems: ['armlet', 'black_king_bar', 'satanic'],
  answers: {
    core: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'huskar_berserkers_blood',
      },
      {item: 'silver_edge', reason: 'break', spell: 'huskar_berserkers_blood'},
      {item: 'skadi', reason: 'anti_heal', spell: 'huskar_berserkers_blood'},
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'huskar_berserkers_blood',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'huskar_burning_spear'},
    ],
    support: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'huskar_berserkers_blood',
      },
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'huskar_berserkers_blood',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'huskar_burning_spear',
      },
    ],
  },
};
