import {aimed, fails, line, type HeroLines} from '../line';

export const razor = (): HeroLines => ({
  playing: {
    lane: line`Start ${'razor_static_link'} when the enemy walks up for a last hit, then deny everything with his damage.`,
    fight: [
      line`Put ${'razor_static_link'} on their hardest hitter and follow him; it keeps draining through immunity.`,
      line`Turn on ${'razor_eye_of_the_storm'} before you go in, and stay on one target so that its armor loss builds.`,
    ],
    safety: line`You have no escape: when ganked, run at once and slow them with the outer edge of ${'razor_plasma_field'}.`,
    lead: line`Group early and walk at towers with ${'razor_eye_of_the_storm'}; their carry cannot fight you yet.`,
  },
  against: {
    lane: line`Walk away the moment ${'razor_static_link'} starts; a lost creep costs less than your damage.`,
    safety: line`Do not try to duel him: ${'razor_static_link'} takes your damage, and ${'razor_plasma_field'} slows you as you run.`,
    fight: [
      line`${'razor_static_link'} goes through ${fails('black_king_bar')}: break it with distance, and come back when your damage has returned.`,
      aimed(
        'disable',
        line`Burst him inside one disable or back off; ${'razor_eye_of_the_storm'} wins him every long fight.`,
      ),
    ],
  },
});
