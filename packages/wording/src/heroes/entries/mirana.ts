import {aimed, line, type HeroLines} from '../line';

export const mirana = (): HeroLines => ({
  playing: {
    lane: line`Shoot ${'mirana_arrow'} from fog or after your partner's disable; in plain view, use it to kill a big creep.`,
    fight: [
      line`Follow a teammate's stun with ${'mirana_arrow'} from range instead of opening with a guess.`,
      line`Get close enough for the second hit of ${'mirana_starfall'} only while you still have a ${'mirana_leap'} to leave.`,
    ],
    safety: line`Keep one ${'mirana_leap'} charge back, and face your way out before you press it.`,
    lead: line`Use ${'mirana_invis'} to walk your team into their jungle, and take a tower from the kill.`,
  },
  against: {
    lane: line`Keep creeps between you and her: ${'mirana_arrow'} hits the first unit in its path.`,
    safety: line`Do not stand still or walk a straight line near fog; a long ${'mirana_arrow'} stuns for the whole gank.`,
    fight: [
      aimed(
        'other',
        line`Bring detection to every fight, or ${'mirana_invis'} lets her whole team walk in or away.`,
      ),
      aimed(
        'disable',
        line`Lock her down before you commit: she has several charges of ${'mirana_leap'}, and slows do not stop it.`,
      ),
    ],
  },
});
