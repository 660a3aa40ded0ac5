import {aimed, line, type HeroLines} from '../line';

export const venomancer = (): HeroLines => ({
  playing: {
    lane: line`Land ${'venomancer_venomous_gale'} when your partner can follow, then attack for as long as the slow lasts.`,
    fight: [
      line`Put ${'venomancer_noxious_plague'} on a hero in the middle of their team early, so that it has time to spread.`,
      line`Set ${'venomancer_plague_ward'}s around the fight before it starts: they give vision, and slow whoever comes in.`,
    ],
    safety: line`Put a ${'venomancer_plague_ward'} on each approach while you farm; you are too slow to leave a gank that you see late.`,
    lead: aimed(
      'any_objective',
      line`Fill the ground around their tower or Roshan with ${'venomancer_plague_ward'}s before your team commits.`,
    ),
  },
  against: {
    lane: line`Sidestep ${'venomancer_venomous_gale'}, and kill each ${'venomancer_plague_ward'} while it is weak instead of taking its poison.`,
    safety: line`If ${'venomancer_venomous_gale'} hits you alone, teleport out at once: you will not outwalk the slow.`,
    fight: [
      line`With ${'venomancer_noxious_plague'} on you, move away from teammates before it spreads.`,
      line`Fight fast and away from his ${'venomancer_plague_ward'} nest; his damage needs time.`,
    ],
  },
});
