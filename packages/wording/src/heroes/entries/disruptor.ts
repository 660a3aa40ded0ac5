import {aimed, line, type HeroLines} from '../line';

export const disruptor = (): HeroLines => ({
  playing: {
    lane: line`Harass with ${'disruptor_thunder_strike'}, and keep ${'disruptor_glimpse'} for a hero who runs or teleports in.`,
    fight: [
      line`Put ${'disruptor_static_storm'} and ${'disruptor_kinetic_field'} together on the heroes who live by their spells.`,
      line`Use ${'disruptor_glimpse'} to send back a hero who has just teleported in, and fight the rest.`,
    ],
    safety: line`Stay behind your cores; ${'disruptor_glimpse'} sends a diver back, but only if you live to cast it.`,
    lead: line`Ward ahead and chase: with vision, ${'disruptor_glimpse'} turns every retreat into another kill.`,
  },
  against: {
    lane: aimed(
      'other',
      line`He is frail and weak when you run at him; ${'disruptor_glimpse'} only punishes those who run away.`,
    ),
    safety: line`Break his vision before you flee or teleport: ${'disruptor_glimpse'} brings back anyone whom he can see.`,
    fight: [
      line`Spread out, and walk out of ${'disruptor_kinetic_field'} before it forms; inside, ${'disruptor_static_storm'} silences you.`,
      line`Do not teleport into his sight to join a fight: ${'disruptor_glimpse'} sends you straight back.`,
    ],
  },
});
