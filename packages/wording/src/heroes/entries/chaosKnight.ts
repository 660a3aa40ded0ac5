import {aimed, line, type HeroLines} from '../line';

export const chaosKnight = (): HeroLines => ({
  playing: {
    lane: line`Keep mana for ${'chaos_knight_chaos_bolt'} and ${'chaos_knight_reality_rift'} together, and use them when your support can hit too.`,
    fight: [
      line`Cast ${'chaos_knight_phantasm'} out of sight, then ${'chaos_knight_reality_rift'} one hero into all of your illusions.`,
      line`Wait for their area spells before you commit ${'chaos_knight_phantasm'}; without illusions you do little.`,
    ],
    safety: line`Keep ${'chaos_knight_phantasm'} to dispel a silence or root, and avoid fights while it is down.`,
    lead: aimed(
      'buildings',
      line`Send what is left of ${'chaos_knight_phantasm'} at a tower after each kill.`,
    ),
  },
  against: {
    lane: line`Harass him from range, and back off when he has mana for both ${'chaos_knight_chaos_bolt'} and ${'chaos_knight_reality_rift'}.`,
    safety: line`${'chaos_knight_reality_rift'} pulls you into all his illusions at once, so keep well clear when alone.`,
    fight: [
      aimed(
        'damage',
        line`Keep your area damage for ${'chaos_knight_phantasm'}, and clear the illusions before you hit him.`,
      ),
      aimed(
        'other',
        line`Force the fight when ${'chaos_knight_phantasm'} has run out; he is weak until it returns.`,
      ),
    ],
  },
});
