import {aimed, line, type HeroLines} from '../line';

export const elderTitan = (): HeroLines => ({
  playing: {
    lane: line`Pass ${'elder_titan_ancestral_spirit'} through both heroes and the wave, then trade with the damage that it brings back.`,
    fight: [
      line`Land ${'elder_titan_echo_stomp'} first and ${'elder_titan_earth_splitter'} straight after, and tell your team not to wake them.`,
      line`Keep ${'elder_titan_ancestral_spirit'} on your team's target, so that ${'elder_titan_natural_order'} strips his magic resistance.`,
    ],
    safety: line`Cast ${'elder_titan_echo_stomp'} through ${'elder_titan_ancestral_spirit'} from far back; you need not show at all.`,
    lead: aimed(
      'high_ground',
      line`Scout their high ground with ${'elder_titan_ancestral_spirit'}, and hold the defenders with ${'elder_titan_echo_stomp'} while towers fall.`,
    ),
  },
  against: {
    lane: line`Do not trade after ${'elder_titan_ancestral_spirit'} has returned to him; wait for the bonus to end.`,
    safety: line`Move away as soon as ${'elder_titan_ancestral_spirit'} reaches you: ${'elder_titan_echo_stomp'} follows, and his team after it.`,
    fight: [
      line`Step sideways off the crack of ${'elder_titan_earth_splitter'} before it closes.`,
      line`Do not trust your armor beside him: ${'elder_titan_natural_order'} removes the base part of it.`,
    ],
  },
});
