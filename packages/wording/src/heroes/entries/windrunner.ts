import {aimed, line, type HeroLines} from '../line';

export const windrunner = (): HeroLines => ({
  playing: {
    lane: line`Take the ranged creep and the hero with one ${'windrunner_powershot'}, and use ${'windrunner_windrun'} to win attack trades.`,
    fight: [
      line`Move until a tree or unit is behind the target; ${'windrunner_shackleshot'} without a latch is nothing.`,
      line`Start ${'windrunner_focusfire'} on a hero who is already held, and stop if he turns on returned damage.`,
    ],
    safety: line`${'windrunner_windrun'} dodges attacks, not spells, so leave before their stuns are in range.`,
    lead: aimed(
      'any_objective',
      line`Use ${'windrunner_focusfire'} on towers and Roshan whenever no fight is coming.`,
    ),
  },
  against: {
    lane: line`Step sideways when she winds up ${'windrunner_powershot'}, and do not trade attacks into ${'windrunner_windrun'}.`,
    safety: line`Do not stand with a tree or creep right behind you: that turns ${'windrunner_shackleshot'} into a long stun.`,
    fight: [
      aimed(
        'damage',
        line`Use spells on her during ${'windrunner_windrun'}, or dispel it; ordinary attacks miss.`,
      ),
      line`Do not line up with a teammate for ${'windrunner_shackleshot'}, and break her vision when ${'windrunner_focusfire'} starts.`,
    ],
  },
});
