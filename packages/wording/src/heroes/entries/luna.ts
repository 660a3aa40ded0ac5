import {aimed, line, type HeroLines} from '../line';

export const luna = (): HeroLines => ({
  playing: {
    lane: line`Secure ranged creeps with ${'luna_lucent_beam'}, and move to jungle stacks once ${'luna_moon_glaive'} can clear them.`,
    fight: [
      line`Cast ${'luna_eclipse'} where there are heroes and no creeps to soak the beams.`,
      line`Hit the nearest hero and let ${'luna_moon_glaive'} reach the rest; your range is too short to dive.`,
    ],
    safety: line`You have no escape: clear the wave quickly with ${'luna_moon_glaive'} and be gone before they arrive.`,
    lead: aimed(
      'high_ground',
      line`Go to their base after a won fight: ${'luna_moon_glaive'} hits tower and barracks together.`,
    ),
  },
  against: {
    lane: aimed(
      'other',
      line`Go on her when she steps up: her range is short, and ${'luna_lucent_beam'} is her only defence.`,
    ),
    safety: line`Do not meet her alone away from creeps, where every beam of ${'luna_eclipse'} hits you.`,
    fight: [
      line`Spread out, so that ${'luna_moon_glaive'} cannot bounce between you.`,
      line`When ${'luna_eclipse'} starts, step out of range or into a creep wave, then turn on her.`,
    ],
  },
});
