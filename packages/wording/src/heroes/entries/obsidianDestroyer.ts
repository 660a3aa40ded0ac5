import {aimed, answers, line, type HeroLines} from '../line';

export const obsidianDestroyer = (): HeroLines => ({
  playing: {
    lane: line`Put the enemy mid in ${'obsidian_destroyer_astral_imprisonment'} as creeps get low, and deny them while he is gone.`,
    fight: [
      line`Use ${'obsidian_destroyer_astral_imprisonment'} to remove their strongest hero or save your own, then hit the rest with ${'obsidian_destroyer_arcane_orb'}.`,
      line`Drop ${'obsidian_destroyer_sanity_eclipse'} on heroes with small mana pools; it even hits one inside ${'obsidian_destroyer_astral_imprisonment'}.`,
    ],
    safety: line`${'obsidian_destroyer_astral_imprisonment'} on yourself only delays a gank, so use it on the chaser or when help is close.`,
    lead: line`Hunt with ${'obsidian_destroyer_astral_imprisonment'}, which holds a hero until your team arrives; you are slow at towers alone.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Push the wave and take camps: ${'obsidian_destroyer_astral_imprisonment'} will cost you last hits if you stand and contest.`,
    ),
    safety: line`${'obsidian_destroyer_astral_imprisonment'} holds you until his team surrounds you, so stay out of its range when alone.`,
    fight: [
      line`${'obsidian_destroyer_arcane_orb'} does nothing extra through ${answers('black_king_bar')}: fight him during your immunity and leave before it ends.`,
      aimed(
        'disable',
        line`Silence or stun him first, or ${'obsidian_destroyer_astral_imprisonment'} saves whoever you jump.`,
      ),
    ],
  },
});
