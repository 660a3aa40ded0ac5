import {aimed, line, type HeroLines} from '../line';

export const antimage = (): HeroLines => ({
  playing: {
    lane: line`Hit the offlaner with ${'antimage_mana_break'} whenever he steps up for a creep; without mana he cannot threaten you.`,
    fight: [
      line`Let the first stuns go out before you ${'antimage_blink'} in, then go for their back line.`,
      line`Aim ${'antimage_mana_void'} at the hero missing the most mana, even if he is not your target: it hits everyone around him.`,
    ],
    safety: line`Farm with ${'antimage_blink'} in reserve whenever their stuns are off the map; ${'antimage_counterspell'} only stops targeted spells.`,
    lead: line`Use ${'antimage_blink'} to clear their jungle and cut waves, so that your lead grows while their cores starve.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Spend your mana on him before ${'antimage_mana_break'} burns it, and pressure him early, while he is weak.`,
    ),
    safety: line`Do not linger on an empty mana pool: ${'antimage_mana_void'} turns missing mana into a kill.`,
    fight: [
      aimed(
        'disable',
        line`Bait ${'antimage_counterspell'} before you cast a targeted disable, or open with an area stun.`,
      ),
      aimed(
        'disable',
        line`Hold a silence or stun until he has used ${'antimage_blink'} to come in; then he has no way out.`,
      ),
    ],
  },
});
