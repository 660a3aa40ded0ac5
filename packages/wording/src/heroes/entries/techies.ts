import {aimed, line, type HeroLines} from '../line';

export const techies = (): HeroLines => ({
  playing: {
    lane: line`Harass with your long attack range, and land ${'techies_sticky_bomb'} before you commit to anything.`,
    fight: [
      line`Use ${'techies_suicide'} from fog on heroes who are already held, and drop ${'techies_land_mines'} under them.`,
      line`Put ${'techies_reactive_tazer'} on whoever their carry is hitting.`,
    ],
    safety: line`${'techies_suicide'} costs health and lands you among them; when ganked, use ${'techies_reactive_tazer'} and run.`,
    lead: aimed(
      'any_objective',
      line`Put ${'techies_land_mines'} on the paths to the tower or Roshan that your team is taking.`,
    ),
  },
  against: {
    lane: line`Step away from ${'techies_sticky_bomb'} before it lands, and go on him after ${'techies_suicide'} has cost him health.`,
    safety: line`When ${'techies_land_mines'} show beside you, destroy them or step back at once; no sentry reveals them sooner.`,
    fight: [
      line`Do not chase him onto ground that he has prepared with ${'techies_land_mines'}.`,
      line`Stop attacking a hero with ${'techies_reactive_tazer'} on, and spread out for ${'techies_suicide'}.`,
    ],
  },
});
