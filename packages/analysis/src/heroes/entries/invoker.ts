import type {HeroKnowledge} from '../types';

export const invoker: HeroKnowledge = {
  jobs: ['nuker', 'controller', 'global'],
  peak: 'late',
  traits: {
    disables: 'minor',
    magic: 'major',
    mana_burn: 'minor',
    invisibility: 'minor',
    needs_mana: 'minor',
  },
  spells: {
    invoker_tornado: {uses: ['fight', 'kill'], effects: ['banish', 'purge']},
    invoker_cold_snap: {uses: ['lane', 'kill'], effects: ['stun']},
    invoker_chaos_meteor: {uses: ['fight'], effects: ['damage']},
    invoker_emp: {uses: ['fight', 'lane'], effects: ['mana_burn']},
    invoker_deafening_blast: {uses: ['fight'], effects: ['disarm', 'displace']},
    invoker_sun_strike: {uses: ['kill'], effects: ['burst']},
    invoker_ghost_walk: {uses: ['kill'], effects: ['invisibility']},
  },
  defences: {invoker_ghost_walk: ['escape']},
  keyItems: ['ultimate_scepter', 'black_king_bar', 'travel_boots'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'invoker_chaos_meteor',
      },
      {item: 'pipe', reason: 'magic_barrier', spell: 'invoker_chaos_meteor'},
      {item: 'dust', reason: 'detection', spell: 'invoker_ghost_walk'},
    ],
    support: [
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'invoker_chaos_meteor',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'invoker_chaos_meteor',
      },
      {item: 'dust', reason: 'detection', spell: 'invoker_ghost_walk'},
      {item: 'ward_sentry', reason: 'detection', spell: 'invoker_ghost_walk'},
    ],
  },
};
