import {line, type HeroLines} from '../line';

export const undying = (): HeroLines => ({
  playing: {
    lane: line`Hit both laners with each ${'undying_decay'}, and run at them once you hold several stacks.`,
    fight: [
      line`Put ${'undying_tombstone'} on high ground or behind trees, where they cannot easily hit it.`,
      line`Use ${'undying_soul_rip'} in a crowd to heal your core, and stay on their target in ${'undying_flesh_golem'}.`,
    ],
    safety: line`Without ${'undying_decay'} stacks you are frail, so do not walk in first before you have some.`,
    lead: line`Force early towers and Roshan, with ${'undying_tombstone'} placed before they arrive.`,
  },
  against: {
    lane: line`Stand apart so that ${'undying_decay'} hits only one, and do not fight while he holds several stacks.`,
    safety: line`Leave the moment ${'undying_tombstone'} drops if you cannot kill it; the zombies slow you more and more.`,
    fight: [
      line`Kill ${'undying_tombstone'} at once together, or move the fight out of its range.`,
      line`Keep fights short: each ${'undying_decay'} makes him tougher and all of you frailer.`,
    ],
  },
});
