import {aimed, fails, line, type HeroLines} from '../line';

export const pudge = (): HeroLines => ({
  playing: {
    lane: line`Throw ${'pudge_meat_hook'} from the trees when the target stops for a last hit, or slow him with ${'pudge_rot'} first.`,
    fight: [
      line`Keep ${'pudge_dismember'} for the core who has turned on immunity, and cast it away from their stuns.`,
      line`Use ${'pudge_meat_hook'} to pull a caught teammate out as readily as to pull an enemy in.`,
    ],
    safety: line`Turn ${'pudge_rot'} off and ${'pudge_flesh_heap'} on when you are focused, and do not wait in one bush after a miss.`,
    lead: aimed(
      'high_ground',
      line`At their high ground, stand in fog and ${'pudge_meat_hook'} a defender out instead of walking up.`,
    ),
  },
  against: {
    lane: line`Keep a creep between you and the trees where he hides, and trade hard after ${'pudge_meat_hook'} misses.`,
    safety: line`When he is missing, keep moving and stay behind creeps: ${'pudge_meat_hook'} needs a clear line and a still target.`,
    fight: [
      aimed(
        'disable',
        line`${'pudge_dismember'} goes through ${fails('black_king_bar')}, so someone must keep a stun to interrupt the channel.`,
      ),
      line`Start the fight when ${'pudge_meat_hook'} has just missed; standing around gives him another try.`,
    ],
  },
});
