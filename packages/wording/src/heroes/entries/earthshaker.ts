import {aimed, held, line, type HeroLines} from '../line';

export const earthshaker = (): HeroLines => ({
  playing: {
    lane: line`Lay ${'earthshaker_fissure'} so that it walls the enemy on your side of the lane, not just to stun him.`,
    fight: [
      line`Wait out of sight and jump when they bunch up: ${'earthshaker_echo_slam'} grows with every unit near you.`,
      line`Space your spells so that each ${'earthshaker_aftershock'} stun starts as the last one ends.`,
    ],
    safety: line`Stay in fog and clear waves with ${'earthshaker_fissure'} from range; once they see you, they stop grouping and hunt you.`,
    lead: line`With ${'earthshaker_echo_slam'} ready, hide behind the core who hits the tower and punish those who come to defend.`,
  },
  against: {
    lane: line`Stay on your own side of the wave when he is out of sight: ${'earthshaker_fissure'} can wall off your retreat.`,
    safety: line`Avoid narrow paths while he is missing; one ${'earthshaker_fissure'} stuns you and closes the way home.`,
    fight: [
      line`Spread out and stay off creep waves: ${'earthshaker_echo_slam'} hits harder for every unit beside you.`,
      aimed(
        'jump',
        line`Find him before the fight and tag him with any damage, which disables the ${held('blink')} that ${'earthshaker_echo_slam'} needs.`,
      ),
    ],
  },
});
