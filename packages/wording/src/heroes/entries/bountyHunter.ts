import {aimed, line, type HeroLines} from '../line';

export const bountyHunter = (): HeroLines => ({
  playing: {
    lane: line`Hit their carry with ${'bounty_hunter_jinada'} each time it is ready; the gold you steal counts twice.`,
    fight: [
      line`Put ${'bounty_hunter_track'} on several heroes before the fight, then bounce ${'bounty_hunter_shuriken_toss'} between them.`,
      line`Keep the stun from ${'bounty_hunter_wind_walk'} for a channel or a teleport.`,
    ],
    safety: line`Assume sentries at the usual spots, and check inventories for detection before you follow anyone in ${'bounty_hunter_wind_walk'}.`,
    lead: line`Stay in their jungle under ${'bounty_hunter_wind_walk'}, and make sure that every kill has ${'bounty_hunter_track'} on it.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Put a sentry in the lane, and punish him when he walks up for ${'bounty_hunter_jinada'}.`,
    ),
    safety: line`With ${'bounty_hunter_track'} on you they see every move: dispel it or stay with your team.`,
    fight: [
      aimed(
        'other',
        line`Avoid even trades: each death under ${'bounty_hunter_track'} pays his whole team extra.`,
      ),
      aimed(
        'other',
        line`Sweep with detection before you smoke or start Roshan; he is often watching from ${'bounty_hunter_wind_walk'}.`,
      ),
    ],
  },
});
