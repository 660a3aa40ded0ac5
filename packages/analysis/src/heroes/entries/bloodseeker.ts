import type {HeroKnowledge} from '../types';

export const bloodseeker: HeroKnowledge = {
  jobs: ['carry', 'assassin'],
  peak: 'mid',
  traits: {physical: 'minor', healing: 'minor'},
  spells: {
    bloodseeker_rupture: {
      uses: ['fight', 'kill'],
      effects: ['damage_over_time'],
    },
    bloodseeker_blood_bath: {
      uses: ['fight', 'lane'],
      effects: ['silence', 'burst'],
    },
    bloodseeker_thirst: {uses: ['kill'], effects: ['mobility']},
    bloodseeker_bloodrage: {uses: ['fight'], effects: ['attacks', 'buff']},
  },
  defences: {},
  keyItems: ['maelstrom', 'black_king_bar', 'basher'],
  answers: {
    core: [
      {item: 'sphere', reason: 'spell_block', spell: 'bloodseeker_rupture'},
      {
        item: 'lotus_orb',
        reason: 'spell_reflect',
        spell: 'bloodseeker_rupture',
      },
      {item: 'manta', reason: 'dispel', spell: 'bloodseeker_blood_bath'},
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'bloodseeker_bloodrage',
      },
    ],
    support: [
      {
        item: 'lotus_orb',
        reason: 'spell_reflect',
        spell: 'bloodseeker_rupture',
      },
      {item: 'cyclone', reason: 'stall', spell: 'bloodseeker_rupture'},
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'bloodseeker_bloodrage',
      },
    ],
  },
};
