import type {HeroKnowledge} from '../types';

export const spectre: HeroKnowledge = {
  jobs: ['carry', 'global', 'assassin'],
  peak: 'late',
  traits: {
    passives: 'major',
    returned_damage: 'major',
    physical: 'minor',
    illusions: 'minor',
  },
  spells: {
    spectre_haunt: {uses: ['fight', 'kill'], effects: ['illusions']},
    spectre_shadow_step: {uses: ['kill'], effects: ['illusions', 'mobility']},
    spectre_dispersion: {uses: ['fight'], effects: ['returned_damage']},
    spectre_spectral_dagger: {
      uses: ['lane', 'kill'],
      effects: ['slow', 'mobility'],
    },
  },
  defences: {
    spectre_spectral_dagger: ['escape'],
    spectre_dispersion: ['damage_reduction'],
  },
  keyItems: ['radiance', 'manta', 'orchid'],
  answers: {
    core: [
      {item: 'silver_edge', reason: 'break', spell: 'spectre_dispersion'},
      {item: 'angels_demise', reason: 'break', spell: 'spectre_dispersion'},
      {item: 'crimson_guard', reason: 'damage_block', spell: 'spectre_haunt'},
    ],
    support: [
      {item: 'ghost', reason: 'physical_immunity', spell: 'spectre_haunt'},
      {item: 'glimmer_cape', reason: 'hide', spell: 'spectre_haunt'},
      {item: 'force_staff', reason: 'reposition', spell: 'spectre_haunt'},
    ],
  },
};
