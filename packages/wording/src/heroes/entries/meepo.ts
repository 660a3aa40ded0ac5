import {aimed, line, type HeroLines} from '../line';

export const meepo = (): HeroLines => ({
  playing: {
    lane: line`Push the wave with ${'meepo_poof'}, and send each new Meepo to the jungle for levels.`,
    fight: [
      line`Chain ${'meepo_earthbind'} one net at a time, so that the target never gets to move.`,
      line`Watch for the Meepo that they focus, and take him out with ${'meepo_poof'}; one death kills them all.`,
    ],
    safety: line`Keep one Meepo somewhere safe, so that the others can ${'meepo_poof'} to him.`,
    lead: line`Take Roshan early on ${'meepo_ransack'}, and end before their cores can burst one Meepo.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Pressure him early and ward his camps; his lead comes from clearing them with ${'meepo_poof'}.`,
    ),
    safety: line`One ${'meepo_earthbind'} leads to the next, so do not farm alone without a dispel.`,
    fight: [
      aimed(
        'disable',
        line`Put everything into one Meepo, with a stun so that he cannot ${'meepo_poof'} out: they all die together.`,
      ),
      aimed(
        'damage',
        line`Do not trade hits with him: ${'meepo_ransack'} heals every Meepo at once.`,
      ),
    ],
  },
});
