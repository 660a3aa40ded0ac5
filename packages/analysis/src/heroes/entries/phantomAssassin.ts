import type {HeroKnowledge} from '../types';

export const phantomAssassin: HeroKnowledge = {
  jobs: ['carry', 'assassin'],
  peak: 'late',
  traits: {
    physical: 'major',
    evasion: 'major',
    passives: 'major',
    mobility: 'minor',
  },
  spells: {
    phantom_assassin_coup_de_grace: {
      uses: ['fight', 'kill'],
      effects: ['attacks'],
    },
    phantom_assassin_phantom_strike: {
      uses: ['kill', 'fight'],
      effects: ['mobility', 'attacks'],
    },
    phantom_assassin_stifling_dagger: {
      uses: ['lane', 'kill'],
      effects: ['slow', 'damage'],
    },
  },
  defences: {
    phantom_assassin_immaterial: ['evasion'],
    phantom_assassin_blur: ['escape'],
  },
  keyItems: ['bfury', 'black_king_bar', 'desolator'],
  answers: {
    core: [
      {
        item: 'monkey_king_bar',
        reason: 'true_strike',
        spell: 'phantom_assassin_immaterial',
      },
      {
        item: 'silver_edge',
        reason: 'break',
        spell: 'phantom_assassin_immaterial',
      },
      {
        item: 'bloodthorn',
        reason: 'true_strike',
        spell: 'phantom_assassin_immaterial',
      },
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'phantom_assassin_coup_de_grace',
      },
      {
        item: 'assault',
        reason: 'armor',
        spell: 'phantom_assassin_coup_de_grace',
      },
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'phantom_assassin_coup_de_grace',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'phantom_assassin_coup_de_grace',
      },
      {
        item: 'aeon_disk',
        reason: 'survive_burst',
        spell: 'phantom_assassin_coup_de_grace',
      },
    ],
  },
};
