import {aimed, fails, line, type HeroLines} from '../line';

export const tusk = (): HeroLines => ({
  playing: {
    lane: line`Block the way back with ${'tusk_ice_shards'}, then turn on ${'tusk_tag_team'} when your partner can hit too.`,
    fight: [
      line`Keep ${'tusk_snowball'} to pull in a caught teammate, and wait inside it until their spells have passed.`,
      line`Use ${'tusk_walrus_punch'} on a channel or an immune core; it still lifts him.`,
    ],
    safety: line`${'tusk_snowball'} carries you to the enemy, so aim it at a creep when you want to leave.`,
    lead: line`Roam with a core and trap lone heroes with ${'tusk_ice_shards'}, while your burst still kills.`,
  },
  against: {
    lane: line`Do not trade during ${'tusk_tag_team'}, and keep space behind you so that ${'tusk_ice_shards'} cannot close it.`,
    safety: line`Avoid ramps and narrow paths when he is missing; ${'tusk_ice_shards'} blocks them completely.`,
    fight: [
      aimed(
        'other',
        line`Catch him before you spend a big spell, or ${'tusk_snowball'} hides your target from it.`,
      ),
      line`${'tusk_walrus_punch'} goes through ${fails('black_king_bar')}, so do not channel or teleport beside him.`,
    ],
  },
});
