import type {HeroKnowledge} from '../types';

export const necrolyte: HeroKnowledge = {
  jobs: ['frontliner', 'nuker', 'healer'],
  peak: 'mid',
  traits: {magic: 'major', healing: 'major'},
  spells: {
    necrolyte_reapers_scythe: {
      uses: ['kill', 'fight'],
      effects: ['stun', 'burst'],
    },
    necrolyte_death_pulse: {
      uses: ['lane', 'fight'],
      effects: ['damage', 'heal'],
    },
    necrolyte_heartstopper_aura: {uses: ['lane', 'fight'], effects: ['damage']},
  },
  defences: {necrolyte_ghost_shroud: ['physical_immunity']},
  keyItems: ['radiance', 'travel_boots', 'shivas_guard'],
  answers: {
    core: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'necrolyte_death_pulse',
      },
      {item: 'skadi', reason: 'anti_heal', spell: 'necrolyte_death_pulse'},
      {item: 'nullifier', reason: 'purge', spell: 'necrolyte_ghost_shroud'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'necrolyte_reapers_scythe',
      },
      {
        item: 'sphere',
        reason: 'spell_block',
        spell: 'necrolyte_reapers_scythe',
      },
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'necrolyte_reapers_scythe',
      },
    ],
    support: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'necrolyte_death_pulse',
      },
      {item: 'cyclone', reason: 'purge', spell: 'necrolyte_ghost_shroud'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'necrolyte_reapers_scythe',
      },
      {
        item: 'lotus_orb',
        reason: 'spell_reflect',
        spell: 'necrolyte_reapers_scythe',
      },
    ],
  },
};
