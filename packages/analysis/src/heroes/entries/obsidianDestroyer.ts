import type {HeroKnowledge} from '../types';

export const obsidianDestroyer: HeroKnowledge = {
  jobs: ['carry', 'nuker'],
  peak: 'mid',
  traits: {needs_mana: 'major'},
  spells: {
    obsidian_destroyer_sanity_eclipse: {uses: ['fight'], effects: ['burst']},
    obsidian_destroyer_astral_imprisonment: {
      uses: ['fight', 'lane', 'kill'],
      effects: ['banish', 'save'],
    },
    obsidian_destroyer_arcane_orb: {
      uses: ['fight', 'kill'],
      effects: ['damage'],
    },
  },
  defences: {
    obsidian_destroyer_astral_imprisonment: ['dodge'],
    obsidian_destroyer_objurgation: ['damage_reduction'],
  },
  keyItems: ['witch_blade', 'hurricane_pike', 'blink'],
  answers: {
    core: [
      {
        item: 'black_king_bar',
        reason: 'debuff_immunity',
        spell: 'obsidian_destroyer_arcane_orb',
      },
      {
        item: 'heavens_halberd',
        reason: 'disarm',
        spell: 'obsidian_destroyer_arcane_orb',
      },
      {
        item: 'orchid',
        reason: 'lockdown',
        spell: 'obsidian_destroyer_astral_imprisonment',
      },
      {
        item: 'sphere',
        reason: 'spell_block',
        spell: 'obsidian_destroyer_astral_imprisonment',
      },
      {
        item: 'pipe',
        reason: 'magic_barrier',
        spell: 'obsidian_destroyer_sanity_eclipse',
      },
    ],
    support: [
      {
        item: 'force_staff',
        reason: 'reposition',
        spell: 'obsidian_destroyer_arcane_orb',
      },
      {
        item: 'glimmer_cape',
        reason: 'magic_barrier',
        spell: 'obsidian_destroyer_sanity_eclipse',
      },
      {
        item: 'aeon_disk',
        reason: 'survive_burst',
        spell: 'obsidian_destroyer_sanity_eclipse',
      },
    ],
  },
};
