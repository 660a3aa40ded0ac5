import {aimed, line, type HeroLines} from '../line';

export const oracle = (): HeroLines => ({
  playing: {
    lane: line`Hit with ${'oracle_purifying_flames'}, then remove its healing with ${'oracle_fortunes_end'}.`,
    fight: [
      line`Cast ${'oracle_false_promise'} on the core being focused, then pour ${'oracle_purifying_flames'} into him until it ends.`,
      line`Use ${'oracle_fates_edict'} on an ally against magic burst, or on their carry to disarm him.`,
    ],
    safety: line`Stay out of sight within ${'oracle_false_promise'} range; if they jump you first, nobody gets saved.`,
    lead: line`Let your core hit the tower, and stand far behind him with ${'oracle_false_promise'} ready.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Do not trust a buff or a salve near him: ${'oracle_fortunes_end'} removes it.`,
    ),
    safety: line`Do not linger on low health near him; ${'oracle_purifying_flames'} is a heavy nuke on a short cooldown.`,
    fight: [
      aimed(
        'jump',
        line`Find him and start on him, or ${'oracle_false_promise'} undoes your jump.`,
      ),
      aimed(
        'damage',
        line`When ${'oracle_false_promise'} goes on, change target, or cut the healing so that the hero dies as it ends.`,
      ),
    ],
  },
});
