import type {HeroKnowledge} from '../types';

export const broodmother: HeroKnowledge = {
  jobs: ['split_pusher', 'carry', 'pusher'],
  peak: 'mid',
  traits: {summons: 'major', physical: 'minor', healing: 'minor'},
  spells: {
    broodmother_insatiable_hunger: {
      uses: ['fight', 'kill'],
      effects: ['attacks', 'heal'],
    },
    broodmother_spawn_spiderlings: {
      uses: ['lane', 'kill'],
      effects: ['summons', 'burst'],
    },
    broodmother_spin_web: {uses: ['lane'], effects: ['mobility']},
    broodmother_incapacitating_bite: {
      uses: ['kill'],
      effects: ['slow', 'blind'],
    },
  },
  defences: {broodmother_spin_web: ['escape']},
  keyItems: ['orchid', 'black_king_bar', 'manta'],
  answers: {
    core: [
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'broodmother_spawn_spiderlings',
      },
      {
        item: 'shivas_guard',
        reason: 'area_damage',
        spell: 'broodmother_spawn_spiderlings',
      },
      {
        item: 'mjollnir',
        reason: 'area_damage',
        spell: 'broodmother_spawn_spiderlings',
      },
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'broodmother_insatiable_hunger',
      },
      {
        item: 'skadi',
        reason: 'anti_heal',
        spell: 'broodmother_insatiable_hunger',
      },
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'broodmother_insatiable_hunger',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'broodmother_insatiable_hunger',
      },
    ],
  },
};
