import {aimed, line, type HeroLines} from '../line';

export const nyxAssassin = (): HeroLines => ({
  playing: {
    lane: line`Trade with your regeneration behind you, and keep ${'nyx_assassin_impale'} for when your core can follow.`,
    fight: [
      line`Open from ${'nyx_assassin_vendetta'} on a caster, then land ${'nyx_assassin_impale'} and ${'nyx_assassin_jolt'} before he can react.`,
      line`Step into their area damage with ${'nyx_assassin_spiked_carapace'} on, to stun its caster from afar.`,
    ],
    safety: line`Keep ${'nyx_assassin_spiked_carapace'} for their first spell when you are revealed, and avoid the usual sentry spots.`,
    lead: line`Scout their jungle in ${'nyx_assassin_vendetta'}, and call your team before you strike.`,
  },
  against: {
    lane: line`Sidestep ${'nyx_assassin_impale'}, and do not throw a nuke while he has ${'nyx_assassin_spiked_carapace'} ready.`,
    safety: line`Farm near a sentry when he is missing: ${'nyx_assassin_vendetta'} and ${'nyx_assassin_impale'} kill a frail hero outright.`,
    fight: [
      line`Stop all damage when ${'nyx_assassin_spiked_carapace'} is up; even a lingering area spell will stun you.`,
      aimed(
        'other',
        line`Put a sentry behind your own team, where he comes in ${'nyx_assassin_vendetta'} for the back line.`,
      ),
    ],
  },
});
