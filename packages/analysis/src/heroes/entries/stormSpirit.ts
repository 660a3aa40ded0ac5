import type {HeroKnowledge} from '../types';

export const stormSpirit: HeroKnowledge = {
  jobs: ['assassin', 'nuker'],
  peak: 'mid',
  traits: {
    disables: 'minor',
    magic: 'minor',
    mobility: 'major',
    needs_mana: 'major',
  },
  spells: {
    storm_spirit_ball_lightning: {
      uses: ['kill', 'fight'],
      effects: ['mobility', 'damage'],
    },
    storm_spirit_electric_vortex: {
      uses: ['kill', 'fight'],
      effects: ['stun', 'displace'],
    },
    storm_spirit_overload: {
      uses: ['lane', 'kill'],
      effects: ['damage', 'slow'],
    },
    storm_spirit_static_remnant: {uses: ['lane'], effects: ['damage']},
  },
  defences: {storm_spirit_ball_lightning: ['escape', 'dodge']},
  keyItems: ['witch_blade', 'kaya_and_sange', 'black_king_bar'],
  answers: {
    core: [
      {
        item: 'orchid',
        reason: 'lockdown',
        spell: 'storm_spirit_ball_lightning',
      },
      {
        item: 'sheepstick',
        reason: 'lockdown',
        spell: 'storm_spirit_ball_lightning',
      },
      {
        item: 'abyssal_blade',
        reason: 'lockdown',
        spell: 'storm_spirit_ball_lightning',
      },
      {
        item: 'sphere',
        reason: 'spell_block',
        spell: 'storm_spirit_electric_vortex',
      },
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'storm_spirit_electric_vortex',
      },
    ],
    support: [
      {
        item: 'rod_of_atos',
        reason: 'lockdown',
        spell: 'storm_spirit_ball_lightning',
      },
      {item: 'cyclone', reason: 'dodge', spell: 'storm_spirit_electric_vortex'},
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'storm_spirit_overload',
      },
    ],
  },
};
