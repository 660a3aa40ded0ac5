import type {HeroKnowledge} from '../types';

export const sven: HeroKnowledge = {
  jobs: ['carry'],
  peak: 'mid',
  traits: {disables: 'minor', physical: 'major', clears_illusions: 'major'},
  spells: {
    sven_gods_strength: {uses: ['fight', 'kill'], effects: ['attacks']},
    sven_storm_bolt: {uses: ['kill', 'fight', 'lane'], effects: ['stun']},
    sven_great_cleave: {uses: ['fight'], effects: ['attacks']},
    sven_warcry: {uses: ['fight'], effects: ['buff']},
  },
  defences: {},
  keyItems: ['echo_sabre', 'blink', 'black_king_bar'],
  answers: {
    core: [
      {item: 'heavens_halberd', reason: 'disarm', spell: 'sven_gods_strength'},
      {item: 'butterfly', reason: 'evasion', spell: 'sven_gods_strength'},
      {item: 'assault', reason: 'armor', spell: 'sven_gods_strength'},
      {
        item: 'hurricane_pike',
        reason: 'reposition',
        spell: 'sven_gods_strength',
      },
      {item: 'nullifier', reason: 'purge', spell: 'sven_warcry'},
    ],
    support: [
      {item: 'ghost', reason: 'physical_immunity', spell: 'sven_gods_strength'},
      {item: 'force_staff', reason: 'reposition', spell: 'sven_gods_strength'},
      {item: 'cyclone', reason: 'stall', spell: 'sven_gods_strength'},
    ],
  },
};
