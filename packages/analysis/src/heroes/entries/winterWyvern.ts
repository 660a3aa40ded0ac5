import type {HeroKnowledge} from '../types';

export const winterWyvern: HeroKnowledge = {
  jobs: ['controller', 'save'],
  peak: 'mid',
  traits: {magic: 'minor', healing: 'minor'},
  spells: {
    winter_wyvern_winters_curse: {uses: ['fight'], effects: ['stun', 'taunt']},
    winter_wyvern_cold_embrace: {uses: ['fight'], effects: ['save', 'heal']},
    winter_wyvern_arctic_burn: {
      uses: ['lane'],
      effects: ['slow', 'damage_over_time'],
    },
    winter_wyvern_splinter_blast: {uses: ['lane'], effects: ['burst', 'slow']},
  },
  defences: {
    winter_wyvern_cold_embrace: ['physical_immunity'],
    winter_wyvern_arctic_burn: ['escape'],
  },
  keyItems: ['blink', 'aether_lens', 'glimmer_cape'],
  answers: {
    core: [
      {
        item: 'sphere',
        reason: 'spell_block',
        spell: 'winter_wyvern_winters_curse',
      },
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'winter_wyvern_arctic_burn',
      },
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'winter_wyvern_cold_embrace',
      },
    ],
    support: [
      {
        item: 'aeon_disk',
        reason: 'survive_burst',
        spell: 'winter_wyvern_winters_curse',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'winter_wyvern_arctic_burn',
      },
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'winter_wyvern_cold_embrace',
      },
    ],
  },
};
