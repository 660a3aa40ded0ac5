import {aimed, line, type HeroLines} from '../line';

export const broodmother = (): HeroLines => ({
  playing: {
    lane: line`Cover the lane and the nearest camps with ${'broodmother_spin_web'}, and trade only with ${'broodmother_insatiable_hunger'} on.`,
    fight: [
      line`Lay ${'broodmother_spin_web'} over the ground first, then go on a support with ${'broodmother_insatiable_hunger'}.`,
      line`Keep the spiders from ${'broodmother_spawn_spiderlings'} out of area spells until those are spent.`,
    ],
    safety: line`Stay inside ${'broodmother_spin_web'}, near a cliff or trees that you can cross and they cannot.`,
    lead: aimed(
      'buildings',
      line`Take their tower with ${'broodmother_spawn_spiderlings'}, then move ${'broodmother_spin_web'} into their jungle and keep it.`,
    ),
  },
  against: {
    lane: line`Do not trade into ${'broodmother_insatiable_hunger'}; keep area spells for her spiders, which are easy gold.`,
    safety: line`Do not walk into ${'broodmother_spin_web'} alone: she is faster there and crosses any terrain.`,
    fight: [
      line`Fight her away from ${'broodmother_spin_web'}, and back off or disable her while ${'broodmother_insatiable_hunger'} lasts.`,
      aimed(
        'other',
        line`Clear the spiders from ${'broodmother_spawn_spiderlings'} first; they are much of her damage and all of her push.`,
      ),
    ],
  },
});
