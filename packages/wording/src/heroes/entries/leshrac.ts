import {aimed, line, type HeroLines} from '../line';

export const leshrac = (): HeroLines => ({
  playing: {
    lane: line`Slow with ${'leshrac_lightning_storm'} first, and place ${'leshrac_split_earth'} where the slow leaves him.`,
    fight: [
      line`Walk in with ${'leshrac_pulse_nova'} after their first stuns are out, and stay on top of them.`,
      line`Turn ${'leshrac_pulse_nova'} off when nobody is in it; without mana you have no damage.`,
    ],
    safety: line`${'leshrac_split_earth'} is too slow to stop a jump, so clear the wave and leave before they arrive.`,
    lead: aimed(
      'buildings',
      line`After each kill, clear the creeps and stand by the tower with ${'leshrac_diabolic_edict'}.`,
    ),
  },
  against: {
    lane: line`When ${'leshrac_lightning_storm'} slows you, change direction: ${'leshrac_split_earth'} is coming where you were heading.`,
    safety: line`Do not meet him away from creeps, where all of ${'leshrac_diabolic_edict'} lands on you.`,
    fight: [
      aimed(
        'disable',
        line`Burst him inside one disable or stay out of ${'leshrac_pulse_nova'}; a long fight beside him is lost.`,
      ),
      aimed(
        'other',
        line`Drain his mana or wait it out: ${'leshrac_pulse_nova'} empties it quickly, and then he is harmless.`,
      ),
    ],
  },
});
