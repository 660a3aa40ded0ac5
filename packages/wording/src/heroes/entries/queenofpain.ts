import {aimed, fails, line, type HeroLines} from '../line';

export const queenofpain = (): HeroLines => ({
  playing: {
    lane: line`Keep ${'queenofpain_shadow_strike'} on the enemy mid and attack while he is slowed; use ${'queenofpain_scream_of_pain'} for the ranged creep.`,
    fight: [
      line`Line up ${'queenofpain_sonic_wave'} on several heroes, or on a core who trusts his immunity.`,
      line`Use ${'queenofpain_blink'} to go in only after their silence or stun is spent.`,
    ],
    safety: line`Walk to the wave and keep ${'queenofpain_blink'} for leaving; with it down you are as frail as a support.`,
    lead: line`Gank a side lane each time ${'queenofpain_sonic_wave'} is ready, and push the far waves with ${'queenofpain_scream_of_pain'} in between.`,
  },
  against: {
    lane: line`Bring extra regeneration for ${'queenofpain_shadow_strike'}, and go on her when she has used ${'queenofpain_blink'} forward.`,
    safety: line`Do not farm on half health when she is missing: ${'queenofpain_blink'}, ${'queenofpain_scream_of_pain'} and ${'queenofpain_sonic_wave'} land almost together.`,
    fight: [
      line`${'queenofpain_sonic_wave'} goes through ${fails('black_king_bar')}, so do not line up, and do not stay in on low health.`,
      aimed(
        'disable',
        line`Hold a silence or stun until she comes in with ${'queenofpain_blink'}, then kill her before it returns.`,
      ),
    ],
  },
});
