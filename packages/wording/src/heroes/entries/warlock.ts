import {aimed, fails, line, type HeroLines} from '../line';

export const warlock = (): HeroLines => ({
  playing: {
    lane: line`Tie both laners to the wave with ${'warlock_fatal_bonds'}, and use ${'warlock_shadow_word'} to keep your core trading.`,
    fight: [
      line`Cast ${'warlock_fatal_bonds'} on as many heroes as you can before ${'warlock_rain_of_chaos'}, so that all the damage is shared.`,
      line`Keep ${'warlock_rain_of_chaos'} to answer their jump, then channel ${'warlock_upheaval'} over the ground they must cross.`,
    ],
    safety: line`Stand a screen behind your team: if they catch you before ${'warlock_rain_of_chaos'}, the fight is lost.`,
    lead: aimed(
      'buildings',
      line`Send the golem from ${'warlock_rain_of_chaos'} at a tower while it lasts, and avoid fights until it is back.`,
    ),
  },
  against: {
    lane: line`Step back when ${'warlock_fatal_bonds'} ties you to your creeps: every hit on them hurts you.`,
    safety: line`Leave ${'warlock_upheaval'} the moment it starts; the slow grows until you cannot walk out.`,
    fight: [
      line`${'warlock_rain_of_chaos'} stuns through ${fails('black_king_bar')}: start the fight on him, or go in apart.`,
      line`Dispel ${'warlock_fatal_bonds'} or back off until it ends; bound together, you all die to one target's damage.`,
    ],
  },
});
