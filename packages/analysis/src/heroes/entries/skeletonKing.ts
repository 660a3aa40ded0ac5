import type {HeroKnowledge} from '../types';

export const skeletonKing: HeroKnowledge = {
  jobs: ['carry', 'frontliner'],
  peak: 'mid',
  traits: {
    disables: 'minor',
    physical: 'major',
    summons: 'minor',
    needs_mana: 'minor',
    healing: 'minor',
  },
  spells: {
    skeleton_king_reincarnation: {uses: ['fight'], effects: ['save', 'slow']},
    skeleton_king_hellfire_blast: {
      uses: ['kill', 'lane', 'fight'],
      effects: ['stun'],
    },
    skeleton_king_mortal_strike: {uses: ['lane', 'kill'], effects: ['attacks']},
    skeleton_king_bone_guard: {uses: ['lane'], effects: ['summons']},
  },
  defences: {skeleton_king_reincarnation: ['cheats_death']},
  keyItems: ['radiance', 'blink', 'armlet'],
  answers: {
    core: [
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'skeleton_king_mortal_strike',
      },
      {
        item: 'butterfly',
        reason: 'evasion',
        spell: 'skeleton_king_mortal_strike',
      },
      {item: 'assault', reason: 'armor', spell: 'skeleton_king_mortal_strike'},
      {
        item: 'diffusal_blade',
        reason: 'mana_burn',
        spell: 'skeleton_king_reincarnation',
      },
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'skeleton_king_mortal_strike',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'skeleton_king_mortal_strike',
      },
    ],
  },
};
