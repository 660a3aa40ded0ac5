import type {HeroKnowledge} from '../types';

export const shredder: HeroKnowledge = {
  jobs: ['frontliner', 'nuker'],
  peak: 'mid',
  traits: {
    passives: 'major',
    healing: 'minor',
    mobility: 'minor',
    needs_mana: 'major',
    clears_illusions: 'major',
  },
  spells: {
    shredder_chakram: {uses: ['fight', 'kill'], effects: ['damage', 'slow']},
    shredder_whirling_death: {
      uses: ['lane', 'fight', 'kill'],
      effects: ['burst', 'weaken'],
    },
    shredder_timber_chain: {uses: ['kill'], effects: ['mobility', 'damage']},
    shredder_reactive_armor: {uses: ['lane'], effects: ['heal']},
  },
  defences: {shredder_timber_chain: ['escape']},
  keyItems: ['kaya_and_sange', 'shivas_guard', 'lotus_orb'],
  answers: {
    core: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'shredder_reactive_armor',
      },
      {item: 'silver_edge', reason: 'break', spell: 'shredder_reactive_armor'},
      {item: 'skadi', reason: 'anti_heal', spell: 'shredder_reactive_armor'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'shredder_whirling_death',
      },
      {item: 'orchid', reason: 'lockdown', spell: 'shredder_timber_chain'},
      {item: 'sheepstick', reason: 'lockdown', spell: 'shredder_timber_chain'},
    ],
    support: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'shredder_reactive_armor',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'shredder_whirling_death',
      },
    ],
  },
};
