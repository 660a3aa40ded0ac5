import {aimed, line, type HeroLines} from '../line';

export const pangolier = (): HeroLines => ({
  playing: {
    lane: line`Hit the hero and the ranged creep with one ${'pangolier_swashbuckle'}, ending at a safe distance.`,
    fight: [
      line`Start ${'pangolier_gyroshell'} out of sight, since a stun during the wind-up stops it.`,
      line`Fight beside cliffs and walls, where ${'pangolier_gyroshell'} can turn and hit the same hero again.`,
    ],
    safety: line`Do not spend ${'pangolier_swashbuckle'} on a wave while their catch is missing; it is your escape.`,
    lead: line`Force a fight in their jungle or at Roshan whenever ${'pangolier_gyroshell'} is ready.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Go on him after he has used ${'pangolier_swashbuckle'} forward; he has no other escape yet.`,
    ),
    safety: line`Keep away from cliffs and narrow paths when he has ${'pangolier_gyroshell'}; he chains the stun there.`,
    fight: [
      aimed(
        'disable',
        line`Stun or silence him before ${'pangolier_gyroshell'} starts; once he rolls, most spells are wasted.`,
      ),
      line`Fight in the open and sidestep ${'pangolier_gyroshell'}: he turns slowly.`,
    ],
  },
});
