import {aimed, line, type HeroLines} from '../line';

export const furion = (): HeroLines => ({
  playing: {
    lane: line`Harass with your attack and the treants from ${'furion_force_of_nature'}, and watch the other lanes for a ${'furion_teleportation'} kill.`,
    fight: [
      line`Cast ${'furion_wrath_of_nature'} from the far side of the map, so that its strongest bounces reach the fight.`,
      line`Arrive with ${'furion_teleportation'} behind the fight, not in it, and put ${'furion_sprout'} on their melee core.`,
    ],
    safety: line`Start ${'furion_teleportation'} as soon as their catch leaves the map; once you see them it is too late.`,
    lead: line`Push the far lane with ${'furion_force_of_nature'} while your team threatens another, and join with ${'furion_teleportation'}.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Kill the treants from ${'furion_force_of_nature'} for gold, and carry something that cuts a tree.`,
    ),
    safety: line`Treat every skirmish as one hero worse: ${'furion_teleportation'} brings him, and ${'furion_sprout'} keeps you there.`,
    fight: [
      line`Cut your way out of ${'furion_sprout'} at once; immunity does not move trees.`,
      aimed(
        'other',
        line`Push your lanes out before you group, or he takes towers with ${'furion_force_of_nature'} while you fight.`,
      ),
    ],
  },
});
