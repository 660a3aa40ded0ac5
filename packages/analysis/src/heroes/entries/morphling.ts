import type {HeroKnowledge} from '../types';

export const morphling: HeroKnowledge = {
  jobs: ['carry'],
  peak: 'late',
  traits: {
    physical: 'major',
    healing: 'major',
    mobility: 'minor',
    needs_mana: 'minor',
  },
  spells: {
    morphling_morph_str: {uses: ['fight'], effects: ['heal']},
    morphling_waveform: {
      uses: ['fight', 'kill'],
      effects: ['mobility', 'damage'],
    },
    morphling_adaptive_strike_agi: {
      uses: ['kill', 'lane'],
      effects: ['burst', 'stun'],
    },
    morphling_morph_replicate: {uses: ['fight'], effects: ['buff']},
  },
  defences: {morphling_waveform: ['escape', 'dodge']},
  keyItems: ['manta', 'black_king_bar', 'butterfly'],
  answers: {
    core: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'morphling_morph_str',
      },
      {item: 'skadi', reason: 'anti_heal', spell: 'morphling_morph_str'},
      {item: 'orchid', reason: 'lockdown', spell: 'morphling_morph_str'},
      {item: 'sheepstick', reason: 'lockdown', spell: 'morphling_morph_str'},
      {
        item: 'diffusal_blade',
        reason: 'mana_burn',
        spell: 'morphling_morph_str',
      },
      {
        item: 'sphere',
        reason: 'spell_block',
        spell: 'morphling_adaptive_strike_agi',
      },
    ],
    support: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'morphling_morph_str',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'morphling_adaptive_strike_agi',
      },
    ],
  },
};
