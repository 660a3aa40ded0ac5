import type {HeroKnowledge} from '../types';

export const legionCommander: HeroKnowledge = {
  jobs: ['initiator', 'assassin'],
  peak: 'mid',
  traits: {physical: 'minor', returned_damage: 'minor'},
  spells: {
    legion_commander_duel: {uses: ['kill', 'fight'], effects: ['taunt']},
    legion_commander_press_the_attack: {
      uses: ['fight'],
      effects: ['save', 'heal'],
    },
    legion_commander_overwhelming_odds: {uses: ['lane'], effects: ['burst']},
    legion_commander_moment_of_courage: {
      uses: ['lane'],
      effects: ['attacks', 'heal'],
    },
  },
  defences: {legion_commander_press_the_attack: ['strong_dispel']},
  keyItems: ['blink', 'blade_mail', 'black_king_bar'],
  answers: {
    core: [
      {item: 'sphere', reason: 'spell_block', spell: 'legion_commander_duel'},
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'legion_commander_duel',
      },
      {
        item: 'aeon_disk',
        reason: 'survive_burst',
        spell: 'legion_commander_duel',
      },
      {
        item: 'nullifier',
        reason: 'purge',
        spell: 'legion_commander_press_the_attack',
      },
    ],
    support: [
      {
        item: 'aeon_disk',
        reason: 'survive_burst',
        spell: 'legion_commander_duel',
      },
    ],
  },
};
