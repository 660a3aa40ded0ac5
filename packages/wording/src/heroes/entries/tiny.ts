import {aimed, line, type HeroLines} from '../line';

export const tiny = (): HeroLines => ({
  playing: {
    lane: line`Use ${'tiny_tree_grab'} for last hits, and ${'tiny_toss'} anyone who oversteps back toward your tower or partner.`,
    fight: [
      line`Cast ${'tiny_avalanche'} and ${'tiny_toss'} together on a frail hero, then step out until they are back.`,
      line`${'tiny_toss'} takes the nearest unit, so get clear of creeps before you throw their core into your team.`,
    ],
    safety: line`You are slow and easy to see: keep ${'tiny_avalanche'} to stop a chase, and wait in fog between jumps.`,
    lead: aimed(
      'buildings',
      line`Pick up a tree with ${'tiny_tree_grab'} and hit buildings after every kill.`,
    ),
  },
  against: {
    lane: line`Keep a creep closer to him than you are: ${'tiny_toss'} grabs the nearest unit.`,
    safety: line`Stay at full health when he is missing; ${'tiny_avalanche'} and ${'tiny_toss'} kill a frail hero outright.`,
    fight: [
      aimed(
        'jump',
        line`Go on him right after ${'tiny_avalanche'} and ${'tiny_toss'}: he has little control until they return.`,
      ),
      line`Do not stand at the front alone, where ${'tiny_toss'} can throw you into his team.`,
    ],
  },
});
