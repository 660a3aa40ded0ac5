import {aimed, line, type HeroLines} from '../line';

export const alchemist = (): HeroLines => ({
  playing: {
    lane: line`Cover the wave with ${'alchemist_acid_spray'}, and have camps stacked for it; your lead comes from creeps.`,
    fight: [
      line`Start ${'alchemist_chemical_rage'} before you go in: stunned without it, you die like any other hero.`,
      line`Brew ${'alchemist_unstable_concoction'} out of sight and throw it as you arrive, before it can stun you.`,
    ],
    safety: line`Do not show on a wave between two casts of ${'alchemist_chemical_rage'}; that gap is when they will come.`,
    lead: line`Your lead is temporary: take Roshan and go high ground with ${'alchemist_chemical_rage'} before their cores catch up.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Pressure him before he has ${'alchemist_chemical_rage'}, and do not trade inside ${'alchemist_acid_spray'}.`,
    ),
    safety: line`When you hear ${'alchemist_unstable_concoction'} brewing, get out of his sight; with no target he stuns himself.`,
    fight: [
      aimed(
        'damage',
        line`Cut his healing before you focus him, or ${'alchemist_chemical_rage'} outheals you.`,
      ),
      aimed(
        'disable',
        line`Go on him when ${'alchemist_chemical_rage'} has just ended, and stun him before he can cast it again.`,
      ),
    ],
  },
});
