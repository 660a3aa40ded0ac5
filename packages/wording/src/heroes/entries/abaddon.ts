import {aimed, line, type HeroLines} from '../line';

export const abaddon = (): HeroLines => ({
  playing: {
    lane: line`Put ${'abaddon_aphotic_shield'} on whoever is trading, and stand close so that its burst hits them.`,
    fight: [
      line`Keep ${'abaddon_aphotic_shield'} to remove a stun from your core, instead of casting it beforehand.`,
      line`Press ${'abaddon_borrowed_time'} yourself when their big damage is landing, or to shake off a stun.`,
    ],
    safety: line`Once ${'abaddon_borrowed_time'} is spent you are an ordinary melee hero, so stay back until it returns.`,
    lead: line`Hit towers with ${'abaddon_frostmourne'} and stand in front while ${'abaddon_borrowed_time'} is ready.`,
  },
  against: {
    lane: line`Do not break ${'abaddon_aphotic_shield'} while you stand next to it, and avoid long trades under ${'abaddon_frostmourne'}.`,
    safety: line`Do not let him start hitting you: ${'abaddon_frostmourne'} slows you and speeds up every attacker.`,
    fight: [
      aimed(
        'damage',
        line`Stop all damage when ${'abaddon_borrowed_time'} starts; it heals him. Kill him after it ends.`,
      ),
      aimed(
        'other',
        line`Do not rely on one long stun while he is free: ${'abaddon_aphotic_shield'} removes it.`,
      ),
    ],
  },
});
