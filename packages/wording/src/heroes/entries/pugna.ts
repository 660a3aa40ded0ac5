import {aimed, line, type HeroLines} from '../line';

export const pugna = (): HeroLines => ({
  playing: {
    lane: line`Put ${'pugna_nether_blast'} on the wave and the hero together, and on the tower whenever they leave.`,
    fight: [
      line`Place ${'pugna_nether_ward'} out of sight before the fight, where it punishes every spell.`,
      line`Use ${'pugna_decrepify'} and ${'pugna_life_drain'} on your own core to save him; on their attacker, to stop his damage.`,
    ],
    safety: line`${'pugna_decrepify'} on yourself stops attacks but not spells, so use your speed to stay at the edge.`,
    lead: aimed(
      'buildings',
      line`Take towers with ${'pugna_nether_blast'}; you do not even need a creep wave.`,
    ),
  },
  against: {
    lane: line`Step out of ${'pugna_nether_blast'} before it bursts, and go on him: he has very little health.`,
    safety: line`${'pugna_decrepify'} into ${'pugna_life_drain'} kills a lone hero: interrupt the channel or get out of range at once.`,
    fight: [
      aimed(
        'other',
        line`Kill ${'pugna_nether_ward'} before you cast your expensive spells.`,
      ),
      aimed(
        'jump',
        line`Go on him first, or ${'pugna_decrepify'} and ${'pugna_life_drain'} will undo your attack on his core.`,
      ),
    ],
  },
});
