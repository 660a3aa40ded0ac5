import {line, type HeroLines} from '../line';

export const sandKing = (): HeroLines => ({
  playing: {
    lane: line`Set ${'sandking_sand_storm'} on the wave and hit their melee hero with ${'sandking_scorpion_strike'} whenever he comes for a creep.`,
    fight: [
      line`Wind up ${'sandking_epicenter'} out of sight, then jump in and hold them there with ${'sandking_burrowstrike'}.`,
      line`Line up ${'sandking_burrowstrike'} on two heroes, and lay ${'sandking_sand_storm'} where the fight will stay.`,
    ],
    safety: line`Assume that gankers carry detection: keep ${'sandking_burrowstrike'} to cross a cliff instead of trusting ${'sandking_sand_storm'}.`,
    lead: line`Clear waves and stacks with ${'sandking_sand_storm'}, then go for a kill each time ${'sandking_burrowstrike'} can come from fog.`,
  },
  against: {
    lane: line`Bring a sentry for ${'sandking_sand_storm'}, and do not stand in it for last hits.`,
    safety: line`${'sandking_burrowstrike'} reaches a long way from fog, so stay off pushed waves while he is missing.`,
    fight: [
      line`Spread out when he is unseen: ${'sandking_epicenter'} is wound up in fog and arrives with him.`,
      line`Do not stand in a line for ${'sandking_burrowstrike'}, and turn on him once it is spent.`,
    ],
  },
});
