import type {HeroKnowledge} from '../types';

export const hoodwink: HeroKnowledge = {
  jobs: ['nuker', 'controller'],
  peak: 'mid',
  traits: {disables: 'minor', magic: 'minor'},
  spells: {
    hoodwink_bushwhack: {uses: ['fight', 'kill', 'lane'], effects: ['stun']},
    hoodwink_sharpshooter: {
      uses: ['fight', 'kill'],
      effects: ['burst', 'break'],
    },
    hoodwink_acorn_shot: {uses: ['lane'], effects: ['damage', 'slow']},
  },
  defences: {hoodwink_scurry: ['escape']},
  keyItems: ['force_staff', 'rod_of_atos', 'maelstrom'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'hoodwink_sharpshooter',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'hoodwink_sharpshooter'},
      {item: 'orchid', reason: 'lockdown', spell: 'hoodwink_scurry'},
    ],
    support: [
      {item: 'force_staff', reason: 'reposition', spell: 'hoodwink_bushwhack'},
      {item: 'cyclone', reason: 'dodge', spell: 'hoodwink_bushwhack'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'hoodwink_sharpshooter',
      },
      {item: 'rod_of_atos', reason: 'lockdown', spell: 'hoodwink_scurry'},
    ],
  },
};
