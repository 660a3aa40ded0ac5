import {aimed, line, type HeroLines} from '../line';

export const lina = (): HeroLines => ({
  playing: {
    lane: line`Hit wave and hero with ${'lina_dragon_slave'} to keep ${'lina_fiery_soul'} stacked, then use your range to harass.`,
    fight: [
      line`Cast ${'lina_light_strike_array'} on a hero who is already slowed or held; it is too slow to open with.`,
      line`Use ${'lina_laguna_blade'} early to remove one hero, then attack from the edge with ${'lina_fiery_soul'}.`,
    ],
    safety: line`Your only escape is the speed of ${'lina_fiery_soul'}: keep it stacked, and stay back when their jump is missing.`,
    lead: aimed(
      'buildings',
      line`Shove waves with ${'lina_dragon_slave'} and hit towers while ${'lina_fiery_soul'} is at full stacks.`,
    ),
  },
  against: {
    lane: line`Change direction when she raises her arms for ${'lina_light_strike_array'}, and trade when her stacks have run out.`,
    safety: line`Half health is kill range for ${'lina_laguna_blade'}: heal before you show on a wave.`,
    fight: [
      aimed(
        'jump',
        line`Jump her first: she has no escape, and ${'lina_fiery_soul'} makes her deadly when left to attack.`,
      ),
      line`Use your protection before ${'lina_light_strike_array'} lands; ${'lina_laguna_blade'} comes during the stun.`,
    ],
  },
});
