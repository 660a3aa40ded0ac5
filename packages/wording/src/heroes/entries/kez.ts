import {aimed, line, type HeroLines} from '../line';

export const kez = (): HeroLines => ({
  playing: {
    lane: line`Line up ${'kez_echo_slash'} on the hero and the wave, and keep ${'kez_grappling_claw'} for a tree behind you.`,
    fight: [
      line`Silence the hero with the stun using ${'kez_talon_toss'} before you commit.`,
      line`Use ${'kez_raptor_dance'} among several heroes to heal, once their stuns are spent.`,
    ],
    safety: line`Each spell shares a cooldown with its twin, so keep either ${'kez_grappling_claw'} or ${'kez_ravens_veil'} free for leaving.`,
    lead: line`Scout their jungle under ${'kez_ravens_veil'}, and open on a lone support with ${'kez_talon_toss'}.`,
  },
  against: {
    lane: line`Step out of the line of ${'kez_echo_slash'} before it repeats, and keep trades short against ${'kez_kazurai_katana'}.`,
    safety: line`Carry detection and stay near a teammate: he comes out of ${'kez_ravens_veil'} and silences you with ${'kez_talon_toss'}.`,
    fight: [
      line`Step away or stun him when ${'kez_raptor_dance'} starts; it heals him for what it hits.`,
      aimed(
        'disable',
        line`Chain your disables and burst him; given a moment, he leaves with ${'kez_grappling_claw'} or ${'kez_ravens_veil'}.`,
      ),
    ],
  },
});
