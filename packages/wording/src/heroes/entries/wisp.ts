import {aimed, line, type HeroLines} from '../line';

export const wisp = (): HeroLines => ({
  playing: {
    lane: line`Use your own regeneration while ${'wisp_tether'} is on, so that it heals two heroes.`,
    fight: [
      line`Stay at the far end of ${'wisp_tether'} behind your core, and use ${'wisp_overcharge'} when he commits.`,
      line`Start ${'wisp_relocate'} early to save him; it takes a moment, and a stun cancels it.`,
    ],
    safety: line`Keep a distant ally or creep in mind for a ${'wisp_tether'} out, and plan for the return from ${'wisp_relocate'}.`,
    lead: line`Bring your core onto any lone hero with ${'wisp_relocate'}, and be back before they answer.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Go on Io, not the carry: ${'wisp_tether'} heals whatever you do to him.`,
    ),
    safety: line`${'wisp_relocate'} brings two heroes from anywhere, so leave as soon as you see its marker.`,
    fight: [
      aimed(
        'disable',
        line`Kill Io first, and keep a stun to cancel ${'wisp_relocate'}.`,
      ),
      aimed(
        'other',
        line`After a ${'wisp_relocate'} save, wait at the spot: Io has to come back.`,
      ),
    ],
  },
});
