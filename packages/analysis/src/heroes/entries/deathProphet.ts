import type {HeroKnowledge} from '../types';

export const deathProphet: HeroKnowledge = {
  jobs: ['pusher', 'frontliner'],
  peak: 'mid',
  traits: {physical: 'minor', healing: 'minor', magic: 'minor'},
  spells: {
    death_prophet_exorcism: {uses: ['fight'], effects: ['damage']},
    death_prophet_spirit_siphon: {
      uses: ['lane', 'fight', 'kill'],
      effects: ['damage_over_time', 'heal'],
    },
    death_prophet_silence: {uses: ['fight', 'kill'], effects: ['silence']},
    death_prophet_carrion_swarm: {uses: ['lane'], effects: ['damage']},
  },
  defences: {},
  keyItems: ['cyclone', 'black_king_bar', 'shivas_guard'],
  answers: {
    core: [
      {item: 'assault', reason: 'armor', spell: 'death_prophet_exorcism'},
      {
        item: 'crimson_guard',
        reason: 'damage_block',
        spell: 'death_prophet_exorcism',
      },
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'death_prophet_spirit_siphon',
      },
      {
        item: 'hurricane_pike',
        reason: 'reposition',
        spell: 'death_prophet_spirit_siphon',
      },
      {item: 'manta', reason: 'dispel', spell: 'death_prophet_silence'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'death_prophet_silence',
      },
    ],
    support: [
      {
        item: 'ghost',
        reason: 'physical_immunity',
        spell: 'death_prophet_exorcism',
      },
      {item: 'solar_crest', reason: 'armor', spell: 'death_prophet_exorcism'},
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'death_prophet_spirit_siphon',
      },
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'death_prophet_spirit_siphon',
      },
      {item: 'cyclone', reason: 'dispel', spell: 'death_prophet_silence'},
    ],
  },
};
