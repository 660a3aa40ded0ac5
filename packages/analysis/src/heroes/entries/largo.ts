import type {HeroKnowledge} from '../types';

export const largo: HeroKnowledge = {
  jobs: ['healer', 'frontliner'],
  supportJobs: ['healer', 'save'],
  peak: 'mid',
  traits: {healing: 'minor', magic: 'minor', needs_mana: 'minor'},
  spells: {
    largo_amphibian_rhapsody: {uses: ['fight'], effects: ['heal', 'buff']},
    largo_frogstomp: {
      uses: ['lane', 'fight', 'kill'],
      effects: ['stun', 'slow'],
    },
    largo_catchy_lick: {
      uses: ['lane', 'kill', 'fight'],
      effects: ['displace', 'purge', 'save'],
    },
    largo_croak_of_genius: {uses: ['fight'], effects: ['buff']},
  },
  defences: {},
  keyItems: ['ultimate_scepter', 'guardian_greaves', 'kaya_and_sange'],
  answers: {
    core: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'largo_amphibian_rhapsody',
      },
      {item: 'orchid', reason: 'lockdown', spell: 'largo_amphibian_rhapsody'},
      {item: 'skadi', reason: 'anti_heal', spell: 'largo_amphibian_rhapsody'},
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'largo_frogstomp',
      },
    ],
    support: [
      {
        item: 'spirit_vessel',
        reason: 'anti_heal',
        spell: 'largo_amphibian_rhapsody',
      },
      {item: 'force_staff', reason: 'reposition', spell: 'largo_frogstomp'},
    ],
  },
};
