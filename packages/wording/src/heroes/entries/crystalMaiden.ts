import {aimed, line, type HeroLines} from '../line';

export const crystalMaiden = (): HeroLines => ({
  playing: {
    lane: line`Hit both laners with ${'crystal_maiden_crystal_nova'}, and add ${'crystal_maiden_frostbite'} when your partner is close enough to attack.`,
    fight: [
      line`Start ${'crystal_maiden_freezing_field'} only after their stuns are spent; before that, the channel just marks you as the target.`,
      line`Keep ${'crystal_maiden_frostbite'} for the hero who dives or blinks: it stops both his escape and his attacks.`,
    ],
    safety: line`You are too slow to run, so stay at the edge of ${'crystal_maiden_crystal_nova'} range with a core between you and them.`,
    lead: line`Ward their jungle with a core beside you, and catch whoever comes to farm it with ${'crystal_maiden_frostbite'}.`,
  },
  against: {
    lane: aimed(
      'other',
      line`She is slow and frail: go on her once ${'crystal_maiden_crystal_nova'} is down instead of soaking it wave after wave.`,
    ),
    safety: line`${'crystal_maiden_frostbite'} stops blinks and teleports, so leave before she is in range, not after.`,
    fight: [
      line`Keep one stun or silence to interrupt ${'crystal_maiden_freezing_field'}; if you have none, walk out at once.`,
      aimed(
        'jump',
        line`Kill her early: she dies in one combo, and every ${'crystal_maiden_frostbite'} takes one of you out of the fight.`,
      ),
    ],
  },
});
