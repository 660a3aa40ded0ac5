import type {HeroKnowledge} from '../types';

export const doomBringer: HeroKnowledge = {
  jobs: ['initiator', 'frontliner'],
  peak: 'mid',
  traits: {magic: 'minor'},
  spells: {
    doom_bringer_doom: {
      uses: ['fight', 'kill'],
      effects: ['silence', 'damage_over_time', 'anti_heal'],
    },
    doom_bringer_scorched_earth: {uses: ['lane', 'kill'], effects: ['damage']},
    doom_bringer_infernal_blade: {
      uses: ['lane', 'kill'],
      effects: ['stun', 'damage_over_time'],
    },
    doom_bringer_devour: {uses: ['lane'], effects: ['buff']},
  },
  defences: {},
  keyItems: ['blink', 'black_king_bar', 'shivas_guard'],
  answers: {
    core: [
      {item: 'sphere', reason: 'spell_block', spell: 'doom_bringer_doom'},
      {item: 'lotus_orb', reason: 'spell_reflect', spell: 'doom_bringer_doom'},
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'doom_bringer_scorched_earth',
      },
    ],
    support: [
      {item: 'lotus_orb', reason: 'spell_reflect', spell: 'doom_bringer_doom'},
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'doom_bringer_scorched_earth',
      },
    ],
  },
};
