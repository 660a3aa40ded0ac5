import {aimed, fails, line, type HeroLines} from '../line';

export const shadowDemon = (): HeroLines => ({
  playing: {
    lane: line`Keep landing ${'shadow_demon_shadow_poison'} on one hero; its damage doubles with each stack.`,
    fight: [
      line`Keep ${'shadow_demon_disruption'} for the teammate who gets caught, and stand where their jump cannot reach you both.`,
      line`Put ${'shadow_demon_demonic_purge'} on their carry once he commits: it slows him even through immunity.`,
    ],
    safety: line`Check fog with ${'shadow_demon_shadow_poison'} before you walk in; ${'shadow_demon_disruption'} on yourself only delays a gank.`,
    lead: aimed(
      'buildings',
      line`Use ${'shadow_demon_disruption'} on your strongest attacker, and siege with the illusions.`,
    ),
  },
  against: {
    lane: line`Count the stacks of ${'shadow_demon_shadow_poison'}, and leave before the fourth; the first few are harmless.`,
    safety: line`${'shadow_demon_disruption'} sets up his team's stuns, so stay out of its range when alone.`,
    fight: [
      aimed(
        'jump',
        line`Start on him, or ${'shadow_demon_disruption'} saves whoever you jump.`,
      ),
      line`${'shadow_demon_demonic_purge'} goes through ${fails('black_king_bar')} and strips your buffs: commit after it has been used.`,
    ],
  },
});
