import type {HeroKnowledge} from '../types';

export const gyrocopter: HeroKnowledge = {
  jobs: ['carry'],
  supportJobs: ['nuker'],
  peak: 'mid',
  traits: {physical: 'minor', magic: 'minor', clears_illusions: 'major'},
  spells: {
    gyrocopter_flak_cannon: {uses: ['fight'], effects: ['attacks']},
    gyrocopter_call_down: {uses: ['fight'], effects: ['damage', 'slow']},
    gyrocopter_rocket_barrage: {uses: ['lane', 'kill'], effects: ['damage']},
    gyrocopter_homing_missile: {uses: ['kill', 'lane'], effects: ['stun']},
  },
  defences: {},
  keyItems: ['ultimate_scepter', 'black_king_bar', 'greater_crit'],
  answers: {
    core: [
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'gyrocopter_flak_cannon',
      },
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'gyrocopter_flak_cannon',
      },
      {item: 'assault', reason: 'armor', spell: 'gyrocopter_flak_cannon'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'gyrocopter_rocket_barrage',
      },
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'gyrocopter_rocket_barrage',
      },
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'gyrocopter_flak_cannon',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'gyrocopter_rocket_barrage',
      },
      {item: 'cyclone', reason: 'dodge', spell: 'gyrocopter_homing_missile'},
    ],
  },
};
