import type {HeroKnowledge} from '../types';

export const ogreMagi: HeroKnowledge = {
  jobs: ['controller', 'frontliner'],
  peak: 'early',
  traits: {disables: 'minor', magic: 'minor'},
  spells: {
    ogre_magi_fireblast: {uses: ['fight', 'kill', 'lane'], effects: ['stun']},
    ogre_magi_ignite: {uses: ['lane'], effects: ['damage_over_time', 'slow']},
    ogre_magi_bloodlust: {uses: ['fight'], effects: ['buff']},
    ogre_magi_multicast: {uses: ['fight'], effects: ['burst']},
  },
  defences: {},
  keyItems: ['aether_lens', 'hand_of_midas', 'force_staff'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'ogre_magi_fireblast',
      },
      {item: 'sphere', reason: 'spell_block', spell: 'ogre_magi_fireblast'},
      {item: 'nullifier', reason: 'purge', spell: 'ogre_magi_bloodlust'},
    ],
    support: [
      {
        item: 'lotus_orb',
        reason: 'spell_reflect',
        spell: 'ogre_magi_fireblast',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'ogre_magi_fireblast',
      },
      {item: 'cyclone', reason: 'dispel', spell: 'ogre_magi_ignite'},
    ],
  },
};
