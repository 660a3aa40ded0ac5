import type {HeroKnowledge} from '../types';

export const terrorblade: HeroKnowledge = {
  jobs: ['carry', 'split_pusher', 'pusher'],
  peak: 'late',
  traits: {illusions: 'major', physical: 'major'},
  spells: {
    terrorblade_metamorphosis: {uses: ['fight', 'lane'], effects: ['attacks']},
    terrorblade_sunder: {uses: ['fight'], effects: ['save', 'heal']},
    terrorblade_conjure_image: {uses: ['fight'], effects: ['illusions']},
    terrorblade_reflection: {
      uses: ['lane', 'fight'],
      effects: ['slow', 'illusions'],
    },
  },
  defences: {},
  keyItems: ['manta', 'skadi', 'black_king_bar'],
  answers: {
    core: [
      {
        item: 'mjollnir',
        reason: 'area_damage',
        spell: 'terrorblade_conjure_image',
      },
      {
        item: 'shivas_guard',
        reason: 'area_damage',
        spell: 'terrorblade_conjure_image',
      },
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'terrorblade_conjure_image',
      },
      {item: 'sheepstick', reason: 'lockdown', spell: 'terrorblade_sunder'},
      {item: 'orchid', reason: 'lockdown', spell: 'terrorblade_sunder'},
      {item: 'sphere', reason: 'spell_block', spell: 'terrorblade_sunder'},
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'terrorblade_metamorphosis',
      },
    ],
    support: [
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'terrorblade_metamorphosis',
      },
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'terrorblade_metamorphosis',
      },
      {
        item: 'glimmer_cape',
        reason: 'hide',
        spell: 'terrorblade_metamorphosis',
      },
    ],
  },
};
