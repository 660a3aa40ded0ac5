import type {HeroKnowledge} from '../types';

export const dragonKnight: HeroKnowledge = {
  jobs: ['frontliner', 'initiator', 'pusher'],
  peak: 'mid',
  traits: {disables: 'minor', physical: 'minor'},
  spells: {
    dragon_knight_dragon_tail: {
      uses: ['kill', 'fight', 'lane'],
      effects: ['stun'],
    },
    dragon_knight_elder_dragon_form: {uses: ['fight'], effects: ['attacks']},
    dragon_knight_breathe_fire: {uses: ['lane'], effects: ['damage', 'weaken']},
  },
  defences: {},
  keyItems: ['blink', 'black_king_bar', 'ultimate_scepter'],
  answers: {
    core: [
      {
        item: 'sphere',
        reason: 'spell_block',
        spell: 'dragon_knight_dragon_tail',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'dragon_knight_dragon_tail',
      },
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'dragon_knight_elder_dragon_form',
      },
      {
        item: 'assault',
        reason: 'armor',
        spell: 'dragon_knight_elder_dragon_form',
      },
    ],
    support: [
      {
        item: 'lotus_orb',
        reason: 'spell_reflect',
        spell: 'dragon_knight_dragon_tail',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'dragon_knight_dragon_tail',
      },
      {
        item: 'solar_crest',
        reason: 'armor',
        spell: 'dragon_knight_elder_dragon_form',
      },
    ],
  },
};
