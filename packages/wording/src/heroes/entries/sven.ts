import {aimed, held, line, type HeroLines} from '../line';

export const sven = (): HeroLines => ({
  playing: {
    lane: line`Keep mana for one ${'sven_storm_bolt'} with your support's follow-up, and have stacks ready for ${'sven_great_cleave'}.`,
    fight: [
      line`Turn on ${'sven_gods_strength'} before you jump, so that the whole ${'sven_storm_bolt'} stun is spent hitting.`,
      line`Keep ${held('black_king_bar')} for the moment you reach them; kited during ${'sven_gods_strength'}, you have wasted the fight.`,
    ],
    safety: line`Do not take fights with ${'sven_gods_strength'} down; use ${'sven_warcry'} to leave and go back to farming.`,
    lead: aimed(
      'any_objective',
      line`Spend what is left of ${'sven_gods_strength'} on a tower or Roshan, not on a chase.`,
    ),
  },
  against: {
    lane: line`Stand apart from your partner so that ${'sven_storm_bolt'} stuns only one, and harass him while his mana is low.`,
    safety: line`${'sven_storm_bolt'} with ${'sven_gods_strength'} kills within the stun, so do not farm alone when he is missing.`,
    fight: [
      line`Back off when he roars ${'sven_gods_strength'}, and fight when it has run out.`,
      line`Do not stand behind his target: ${'sven_great_cleave'} kills the heroes he is not even hitting.`,
    ],
  },
});
