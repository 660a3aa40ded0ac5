import {aimed, line, type HeroLines} from '../line';

export const jakiro = (): HeroLines => ({
  playing: {
    lane: line`Catch both laners with ${'jakiro_dual_breath'}, and add ${'jakiro_liquid_fire'} whenever it is ready.`,
    fight: [
      line`Lay ${'jakiro_macropyre'} on heroes who are already held, or along a choke that they must cross.`,
      line`Cast ${'jakiro_ice_path'} after a teammate's disable, or across the way to your cores.`,
    ],
    safety: line`Your spells are slow to cast, so lay ${'jakiro_ice_path'} behind you early when they chase.`,
    lead: aimed(
      'buildings',
      line`Hit towers with ${'jakiro_liquid_fire'} after every kill, and cut off the defenders with ${'jakiro_ice_path'}.`,
    ),
  },
  against: {
    lane: line`Stand apart from your partner so that ${'jakiro_dual_breath'} hits only one of you.`,
    safety: line`Once ${'jakiro_dual_breath'} slows you, ${'jakiro_ice_path'} follows: step sideways instead of running straight.`,
    fight: [
      line`Do not fight him in a choke: ${'jakiro_ice_path'} and ${'jakiro_macropyre'} cover all of it.`,
      aimed(
        'jump',
        line`Jump him from close by; ${'jakiro_ice_path'} is too slow to stop a hero who is already on him.`,
      ),
    ],
  },
});
