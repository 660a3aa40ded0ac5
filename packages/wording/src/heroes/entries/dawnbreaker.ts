import {aimed, line, type HeroLines} from '../line';

export const dawnbreaker = (): HeroLines => ({
  playing: {
    lane: line`Slow them with ${'dawnbreaker_celestial_hammer'} first, so that the last swing of ${'dawnbreaker_fire_wreath'} lands.`,
    fight: [
      line`Cast ${'dawnbreaker_solar_guardian'} as soon as a teammate is jumped; late, you land on a corpse among five enemies.`,
      line`Use ${'dawnbreaker_fire_wreath'} on a slowed or stunned hero, after their own stuns are spent.`,
    ],
    safety: line`Keep ${'dawnbreaker_celestial_hammer'} to pull yourself over trees or a cliff when you push alone.`,
    lead: line`Push the far lane and watch your team: ${'dawnbreaker_solar_guardian'} brings you to their fight.`,
  },
  against: {
    lane: line`Step sideways out of ${'dawnbreaker_fire_wreath'}; the last swing is the one that stuns.`,
    safety: line`Count her in every gank you try or face: ${'dawnbreaker_solar_guardian'} brings her from anywhere.`,
    fight: [
      line`Leave the circle of ${'dawnbreaker_solar_guardian'} before she lands, then turn on her.`,
      aimed(
        'disable',
        line`If she is in reach, interrupt ${'dawnbreaker_solar_guardian'} as she channels it; it is how she saves her team.`,
      ),
    ],
  },
});
