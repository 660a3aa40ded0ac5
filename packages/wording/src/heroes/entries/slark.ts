import {aimed, line, type HeroLines} from '../line';

export const slark = (): HeroLines => ({
  playing: {
    lane: line`Take short, repeated trades, and commit with ${'slark_pounce'} only once you have stolen some stats.`,
    fight: [
      line`Start ${'slark_dark_pact'} just before their stun lands, so that it removes it.`,
      line`Use ${'slark_shadow_dance'} while you still have health to lose, then step out of sight, heal and come back.`,
    ],
    safety: line`If ${'slark_shadow_dance'} is not healing you, they can see you: leave, and tell your supports where the ward is.`,
    lead: line`Use ${'slark_shadow_dance'} to find their wards, then hunt in the dark with ${'slark_pounce'}.`,
  },
  against: {
    lane: line`Avoid long trades, in which he steals your stats, and sidestep ${'slark_pounce'}.`,
    safety: line`${'slark_pounce'} stops your teleport and most escapes, so do not farm alone in the dark.`,
    fight: [
      aimed(
        'disable',
        line`Hold your stun until ${'slark_dark_pact'} has finished, or he removes it.`,
      ),
      aimed(
        'disable',
        line`Burst him inside one disable before ${'slark_shadow_dance'}; during it, only area spells can hit him.`,
      ),
    ],
  },
});
