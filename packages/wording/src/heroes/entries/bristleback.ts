import {aimed, line, type HeroLines} from '../line';

export const bristleback = (): HeroLines => ({
  playing: {
    lane: line`Keep ${'bristleback_quill_spray'} stacking on both laners, and turn your back when they answer.`,
    fight: [
      line`Make the fight long: stack ${'bristleback_quill_spray'}, and turn away whenever they focus you, so that ${'bristleback_bristleback'} works.`,
      line`Stack ${'bristleback_viscous_nasal_goo'} on one hero, and attack him once ${'bristleback_warpath'} is full.`,
    ],
    safety: line`Break turns off ${'bristleback_bristleback'}, so check their items before you walk in alone.`,
    lead: aimed(
      'buildings',
      line`Stand at the front of every push, and clear their stacks and camps with ${'bristleback_quill_spray'}.`,
    ),
  },
  against: {
    lane: line`Back off when ${'bristleback_quill_spray'} has a few stacks on you, and let them expire.`,
    safety: line`Leave at the first ${'bristleback_viscous_nasal_goo'}, or teleport: he has no stun, but you will not outwalk the stacks.`,
    fight: [
      aimed(
        'damage',
        line`Do not hit his back: ${'bristleback_bristleback'} cuts the damage and fires more quills. Break him, or hit from the front.`,
      ),
      line`Kill his team first, and do not chase him while ${'bristleback_quill_spray'} stacks on you.`,
    ],
  },
});
