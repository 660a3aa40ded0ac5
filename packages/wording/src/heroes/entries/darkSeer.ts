import {aimed, line, type HeroLines} from '../line';

export const darkSeer = (): HeroLines => ({
  playing: {
    lane: line`Keep ${'dark_seer_ion_shell'} on a melee creep so that their carry must last-hit under his tower.`,
    fight: [
      line`Pull them through ${'dark_seer_wall_of_replica'} with ${'dark_seer_vacuum'}, timed for your team's area spells.`,
      line`Give ${'dark_seer_ion_shell'} and ${'dark_seer_surge'} to the melee core who needs to stay on a target.`,
    ],
    safety: line`Use ${'dark_seer_surge'} before their stun or root is in range; speed is no use once you are held.`,
    lead: aimed(
      'high_ground',
      line`Push two lanes at once with ${'dark_seer_ion_shell'}, and set ${'dark_seer_wall_of_replica'} across the ramp when you siege.`,
    ),
  },
  against: {
    lane: line`Kill or dispel the creep with ${'dark_seer_ion_shell'} instead of last-hitting beside it.`,
    safety: line`You cannot outrun a hero with ${'dark_seer_surge'} and ${'dark_seer_ion_shell'}: stun him or dispel it.`,
    fight: [
      line`Spread out, above all on ramps and at Roshan: ${'dark_seer_vacuum'} sets up his whole team.`,
      line`Do not fight across ${'dark_seer_wall_of_replica'}; it turns your own carry's damage against you.`,
    ],
  },
});
