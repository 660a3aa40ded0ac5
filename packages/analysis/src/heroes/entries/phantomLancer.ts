import type {HeroKnowledge} from '../types';

export const phantomLancer: HeroKnowledge = {
  jobs: ['carry', 'split_pusher'],
  peak: 'late',
  traits: {illusions: 'major', physical: 'minor', mana_burn: 'minor'},
  spells: {
    phantom_lancer_juxtapose: {uses: ['fight', 'kill'], effects: ['illusions']},
    phantom_lancer_spirit_lance: {
      uses: ['lane', 'kill'],
      effects: ['slow', 'damage'],
    },
    phantom_lancer_phantom_edge: {uses: ['kill'], effects: ['mobility']},
  },
  defences: {phantom_lancer_doppelwalk: ['dodge', 'escape']},
  keyItems: ['diffusal_blade', 'manta', 'ultimate_scepter'],
  answers: {
    core: [
      {
        item: 'mjollnir',
        reason: 'area_damage',
        spell: 'phantom_lancer_juxtapose',
      },
      {
        item: 'shivas_guard',
        reason: 'area_damage',
        spell: 'phantom_lancer_juxtapose',
      },
      {item: 'bfury', reason: 'area_damage', spell: 'phantom_lancer_juxtapose'},
      {
        item: 'radiance',
        reason: 'area_damage',
        spell: 'phantom_lancer_juxtapose',
      },
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'phantom_lancer_juxtapose',
      },
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'phantom_lancer_juxtapose',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'phantom_lancer_juxtapose',
      },
    ],
  },
};
