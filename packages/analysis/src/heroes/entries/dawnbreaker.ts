import type {HeroKnowledge} from '../types';

export const dawnbreaker: HeroKnowledge = {
  jobs: ['frontliner', 'global', 'initiator'],
  peak: 'mid',
  traits: {physical: 'minor', healing: 'minor'},
  spells: {
    dawnbreaker_solar_guardian: {
      uses: ['fight'],
      effects: ['stun', 'heal', 'save'],
    },
    dawnbreaker_fire_wreath: {
      uses: ['lane', 'kill', 'fight'],
      effects: ['stun', 'attacks'],
    },
    dawnbreaker_celestial_hammer: {
      uses: ['lane', 'kill'],
      effects: ['slow', 'mobility'],
    },
  },
  defences: {dawnbreaker_celestial_hammer: ['escape']},
  keyItems: ['echo_sabre', 'black_king_bar', 'ultimate_scepter'],
  answers: {
    core: [
      {item: 'orchid', reason: 'lockdown', spell: 'dawnbreaker_solar_guardian'},
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'dawnbreaker_solar_guardian',
      },
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'dawnbreaker_fire_wreath',
      },
    ],
    support: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'dawnbreaker_solar_guardian',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'dawnbreaker_fire_wreath',
      },
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'dawnbreaker_fire_wreath',
      },
    ],
  },
};
