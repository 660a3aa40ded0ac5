import {aimed, line, type HeroLines} from '../line';

export const puck = (): HeroLines => ({
  playing: {
    lane: line`Send ${'puck_illusory_orb'} through the wave and the hero, and dodge his main nuke with ${'puck_phase_shift'}.`,
    fight: [
      line`Cast ${'puck_dream_coil'} where your team can reach it, on the heroes who rely on moving.`,
      line`Land ${'puck_waning_rift'} on the hero with the instant disable before he can use it on you.`,
    ],
    safety: line`Throw ${'puck_illusory_orb'} toward safety before you use ${'puck_phase_shift'}, so that you have somewhere to go.`,
    lead: line`Push the dangerous waves with ${'puck_illusory_orb'}, and gank a side lane each time ${'puck_dream_coil'} is ready.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Bait ${'puck_phase_shift'} with an attack before you cast your real spell, and go in when ${'puck_illusory_orb'} is down.`,
    ),
    safety: line`${'puck_dream_coil'} stops your teleport, so leave the side lane as soon as Puck goes missing.`,
    fight: [
      line`Caught in ${'puck_dream_coil'}, fight where you stand: walking out snaps it and stuns you.`,
      aimed(
        'disable',
        line`Open with an instant silence or hex; anything with a projectile is dodged by ${'puck_phase_shift'}.`,
      ),
    ],
  },
});
