import type {HeroKnowledge} from '../types';

export const darkSeer: HeroKnowledge = {
  jobs: ['initiator', 'controller'],
  peak: 'mid',
  traits: {magic: 'minor', clears_illusions: 'minor'},
  spells: {
    dark_seer_vacuum: {uses: ['fight'], effects: ['displace']},
    dark_seer_wall_of_replica: {
      uses: ['fight'],
      effects: ['illusions', 'slow'],
    },
    dark_seer_ion_shell: {uses: ['lane'], effects: ['damage']},
    dark_seer_surge: {uses: ['kill'], effects: ['mobility', 'save']},
  },
  defences: {dark_seer_surge: ['escape']},
  keyItems: ['guardian_greaves', 'blink', 'ultimate_scepter'],
  answers: {
    core: [
      {item: 'nullifier', reason: 'purge', spell: 'dark_seer_surge'},
      {item: 'orchid', reason: 'lockdown', spell: 'dark_seer_surge'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'dark_seer_vacuum',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'dark_seer_ion_shell'},
    ],
    support: [
      {item: 'cyclone', reason: 'purge', spell: 'dark_seer_surge'},
      {item: 'rod_of_atos', reason: 'lockdown', spell: 'dark_seer_surge'},
      {item: 'force_staff', reason: 'reposition', spell: 'dark_seer_vacuum'},
    ],
  },
};
