import {line, type HeroLines} from '../line';

export const darkWillow = (): HeroLines => ({
  playing: {
    lane: line`Lay ${'dark_willow_bramble_maze'} across their way back, and charge ${'dark_willow_shadow_realm'} before you fire from it.`,
    fight: [
      line`Keep ${'dark_willow_terrorize'} to break up their jump or stop a channel.`,
      line`Use ${'dark_willow_bedlam'} on a held hero away from creeps, with ${'dark_willow_shadow_realm'} covering you.`,
    ],
    safety: line`${'dark_willow_shadow_realm'} stops targeted spells but not area ones, so use it to leave, not to stand still.`,
    lead: line`Hunt lone heroes with ${'dark_willow_cursed_crown'} and ${'dark_willow_bramble_maze'}, and finish them with ${'dark_willow_bedlam'}.`,
  },
  against: {
    lane: line`Walk between the bushes of ${'dark_willow_bramble_maze'}, and go on her once ${'dark_willow_shadow_realm'} has ended.`,
    safety: line`Stay near creeps when she is missing; alone, you take all of ${'dark_willow_bedlam'}.`,
    fight: [
      line`With ${'dark_willow_cursed_crown'} on you, dispel it or step away from teammates before it stuns.`,
      line`Hit her with area spells during ${'dark_willow_shadow_realm'}, and spread out for ${'dark_willow_terrorize'}.`,
    ],
  },
});
