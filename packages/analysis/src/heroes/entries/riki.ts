import type {HeroKnowledge} from '../types';

export const riki: HeroKnowledge = {
  jobs: ['assassin', 'carry'],
  supportJobs: ['assassin', 'controller'],
  peak: 'mid',
  traits: {
    disables: 'minor',
    invisibility: 'major',
    physical: 'minor',
    mobility: 'minor',
  },
  spells: {
    riki_smoke_screen: {uses: ['kill', 'fight'], effects: ['silence', 'blind']},
    riki_tricks_of_the_trade: {uses: ['fight', 'kill'], effects: ['attacks']},
    riki_blink_strike: {
      uses: ['kill', 'lane'],
      effects: ['mobility', 'attacks'],
    },
    riki_backstab: {uses: ['kill'], effects: ['invisibility']},
  },
  defences: {
    riki_tricks_of_the_trade: ['dodge'],
    riki_blink_strike: ['escape'],
  },
  keyItems: ['diffusal_blade', 'manta', 'nullifier'],
  answers: {
    core: [
      {item: 'dust', reason: 'detection', spell: 'riki_backstab'},
      {item: 'gem', reason: 'detection', spell: 'riki_backstab'},
      {
        item: 'hurricane_pike',
        reason: 'reposition',
        spell: 'riki_smoke_screen',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'riki_smoke_screen',
      },
      {
        item: 'monkey_king_bar',
        reason: 'true_strike',
        spell: 'riki_smoke_screen',
      },
    ],
    support: [
      {item: 'ward_sentry', reason: 'detection', spell: 'riki_backstab'},
      {item: 'dust', reason: 'detection', spell: 'riki_backstab'},
      {item: 'force_staff', reason: 'reposition', spell: 'riki_smoke_screen'},
    ],
  },
};
