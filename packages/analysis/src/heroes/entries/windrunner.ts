import type {HeroKnowledge} from '../types';

export const windrunner: HeroKnowledge = {
  jobs: ['carry', 'controller'],
  supportJobs: ['controller', 'nuker'],
  peak: 'mid',
  traits: {evasion: 'major', physical: 'minor', mobility: 'minor'},
  spells: {
    windrunner_shackleshot: {uses: ['fight', 'kill'], effects: ['stun']},
    windrunner_focusfire: {uses: ['kill', 'fight'], effects: ['attacks']},
    windrunner_powershot: {uses: ['lane'], effects: ['damage']},
  },
  defences: {windrunner_windrun: ['evasion', 'escape']},
  keyItems: ['maelstrom', 'black_king_bar', 'blink'],
  answers: {
    core: [
      {
        item: 'monkey_king_bar',
        reason: 'true_strike',
        spell: 'windrunner_windrun',
      },
      {item: 'bloodthorn', reason: 'true_strike', spell: 'windrunner_windrun'},
      {item: 'nullifier', reason: 'purge', spell: 'windrunner_windrun'},
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'windrunner_focusfire',
      },
      {item: 'sphere', reason: 'spell_block', spell: 'windrunner_shackleshot'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'windrunner_shackleshot',
      },
    ],
    support: [
      {item: 'cyclone', reason: 'purge', spell: 'windrunner_windrun'},
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'windrunner_focusfire',
      },
    ],
  },
};
