import type {HeroKnowledge} from '../types';

export const kez: HeroKnowledge = {
  jobs: ['carry', 'assassin'],
  peak: 'mid',
  traits: {
    physical: 'major',
    mobility: 'minor',
    invisibility: 'minor',
    healing: 'minor',
  },
  spells: {
    kez_raptor_dance: {uses: ['fight'], effects: ['burst', 'heal']},
    kez_echo_slash: {uses: ['lane', 'fight'], effects: ['attacks']},
    kez_grappling_claw: {uses: ['kill'], effects: ['mobility', 'slow']},
    kez_talon_toss: {uses: ['kill'], effects: ['silence']},
    kez_kazurai_katana: {
      uses: ['lane'],
      effects: ['damage_over_time', 'attacks'],
    },
    kez_ravens_veil: {uses: ['kill'], effects: ['invisibility']},
  },
  defences: {
    kez_grappling_claw: ['escape'],
    kez_ravens_veil: ['escape', 'basic_dispel'],
    kez_raptor_dance: ['basic_dispel'],
  },
  keyItems: ['desolator', 'black_king_bar', 'ultimate_scepter'],
  answers: {
    core: [
      {item: 'orchid', reason: 'lockdown', spell: 'kez_grappling_claw'},
      {item: 'sheepstick', reason: 'lockdown', spell: 'kez_grappling_claw'},
      {item: 'abyssal_blade', reason: 'lockdown', spell: 'kez_grappling_claw'},
      {item: 'dust', reason: 'detection', spell: 'kez_ravens_veil'},
      {item: 'heavens_halberd', reason: 'disarm', spell: 'kez_echo_slash'},
      {item: 'assault', reason: 'armor', spell: 'kez_echo_slash'},
    ],
    support: [
      {item: 'dust', reason: 'detection', spell: 'kez_ravens_veil'},
      {item: 'ward_sentry', reason: 'detection', spell: 'kez_ravens_veil'},
      {item: 'ghost', reason: 'physical_immunity', spell: 'kez_echo_slash'},
      {item: 'force_staff', reason: 'reposition', spell: 'kez_echo_slash'},
    ],
  },
};
