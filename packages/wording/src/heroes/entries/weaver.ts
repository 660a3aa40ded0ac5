import {aimed, line, type HeroLines} from '../line';

export const weaver = (): HeroLines => ({
  playing: {
    lane: line`Harass with ${'weaver_geminate_attack'}, and use ${'weaver_shukuchi'} through both laners only when their stun is down.`,
    fight: [
      line`Open with ${'weaver_the_swarm'} across their team, then work on the back line.`,
      line`Use ${'weaver_time_lapse'} soon after their burst; wait too long and it returns you to low health.`,
    ],
    safety: line`A silence or stun beats both ${'weaver_shukuchi'} and ${'weaver_time_lapse'}, so know where those are before you show.`,
    lead: aimed(
      'roshan',
      line`Cut waves deep with ${'weaver_shukuchi'}, and take Roshan with ${'weaver_the_swarm'}.`,
    ),
  },
  against: {
    lane: aimed(
      'other',
      line`Place a sentry, and go on him just after ${'weaver_shukuchi'} ends; he has very little health.`,
    ),
    safety: line`Kill the beetle from ${'weaver_the_swarm'} at once: it gives him vision and keeps eating your armor.`,
    fight: [
      aimed(
        'disable',
        line`Burst him inside one silence or stun, or ${'weaver_time_lapse'} undoes it all.`,
      ),
      aimed(
        'other',
        line`Reveal him before you commit, and do not chase ${'weaver_shukuchi'}: you will not catch it.`,
      ),
    ],
  },
});
