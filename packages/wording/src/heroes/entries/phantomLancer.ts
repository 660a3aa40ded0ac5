import {aimed, line, type HeroLines} from '../line';

export const phantomLancer = (): HeroLines => ({
  playing: {
    lane: line`Use ${'phantom_lancer_spirit_lance'} to secure ranged creeps and harass, and keep ${'phantom_lancer_doppelwalk'} for their kill attempt.`,
    fight: [
      line`Let their big area spells go first, then build up ${'phantom_lancer_juxtapose'} and make the fight long.`,
      line`Use ${'phantom_lancer_doppelwalk'} to dodge a stun, and move with your illusions so that the real one stays hidden.`,
    ],
    safety: line`When their catch is missing, push waves with a ${'phantom_lancer_spirit_lance'} illusion and keep the real hero in the jungle.`,
    lead: line`Keep ${'phantom_lancer_juxtapose'} illusions pushing two lanes while you take their jungle; they cannot answer everything.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Pressure him early, and bait ${'phantom_lancer_doppelwalk'} with one spell before you commit the rest.`,
    ),
    safety: line`Leave when ${'phantom_lancer_spirit_lance'} hits you alone: ${'phantom_lancer_phantom_edge'} closes the gap and the illusions do the rest.`,
    fight: [
      aimed(
        'damage',
        line`Keep area spells for when ${'phantom_lancer_juxtapose'} has built up, and look for the one who takes the least damage.`,
      ),
      aimed(
        'disable',
        line`Hold single-target disables until ${'phantom_lancer_doppelwalk'} is down, or he dodges them and vanishes in the crowd.`,
      ),
    ],
  },
});
