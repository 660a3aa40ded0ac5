import {aimed, line, type HeroLines} from '../line';

export const emberSpirit = (): HeroLines => ({
  playing: {
    lane: line`Harass with ${'ember_spirit_sleight_of_fist'}, and run at the enemy with ${'ember_spirit_flame_guard'} only when he cannot break it.`,
    fight: [
      line`Catch a hero with ${'ember_spirit_searing_chains'} during ${'ember_spirit_sleight_of_fist'}, and keep your distance until their disables are used.`,
      line`Keep one ${'ember_spirit_fire_remnant'} behind you; spend them all going in and you cannot leave.`,
    ],
    safety: line`Leave a ${'ember_spirit_fire_remnant'} somewhere safe before each wave; it will not help once you are silenced or rooted.`,
    lead: line`Push far lanes with a ${'ember_spirit_fire_remnant'} left by your team, so that you never miss their fight.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Break ${'ember_spirit_flame_guard'} with magic damage or dispel it, and hit him: his armor is poor.`,
    ),
    safety: line`${'ember_spirit_searing_chains'} cancels your teleport and ${'ember_spirit_fire_remnant'} closes any gap, so do not farm on half health.`,
    fight: [
      aimed(
        'disable',
        line`Silence, root or stun him instantly; given a moment, he is gone to a ${'ember_spirit_fire_remnant'}.`,
      ),
      line`Spread out, so that ${'ember_spirit_sleight_of_fist'} and ${'ember_spirit_searing_chains'} reach only one of you.`,
    ],
  },
});
