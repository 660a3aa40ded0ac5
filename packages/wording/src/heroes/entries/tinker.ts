import {aimed, line, type HeroLines} from '../line';

export const tinker = (): HeroLines => ({
  playing: {
    lane: line`Use ${'tinker_laser'} as the enemy goes for a last hit: the blind makes him miss it.`,
    fight: [
      line`Lay ${'tinker_march_of_the_machines'} across the ground where the fight will be, before it starts.`,
      line`Keep ${'tinker_laser'} on their carry, and channel ${'tinker_rearm'} only out of sight.`,
    ],
    safety: line`Land ${'tinker_keen_teleport'} where they have no vision, and change your spot each time.`,
    lead: line`Keep every lane pushed with ${'tinker_march_of_the_machines'} and ${'tinker_keen_teleport'}, so that they cannot leave their base together.`,
  },
  against: {
    lane: line`Step out of ${'tinker_march_of_the_machines'} instead of last-hitting in it, and do not trade attacks while blinded by ${'tinker_laser'}.`,
    safety: line`${'tinker_keen_teleport'} brings him to any skirmish, so count him in even when he was just across the map.`,
    fight: [
      aimed(
        'disable',
        line`Find him behind the fight and interrupt ${'tinker_rearm'}; without it he has one round of spells.`,
      ),
      aimed(
        'other',
        line`Do not push into ${'tinker_march_of_the_machines'}: go around it, or smoke and catch him first.`,
      ),
    ],
  },
});
