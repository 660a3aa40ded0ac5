import {aimed, line, type HeroLines} from '../line';

export const ursa = (): HeroLines => ({
  playing: {
    lane: line`Keep hitting the same hero: ${'ursa_fury_swipes'} makes every trade after the first few hits yours.`,
    fight: [
      line`Cast ${'ursa_overpower'} before you jump, and stay on one target so that ${'ursa_fury_swipes'} stacks.`,
      line`Press ${'ursa_enrage'} as their burst comes, not at the start when nothing is hitting you.`,
    ],
    safety: line`${'ursa_enrage'} only buys a few seconds, so use them to hop away with ${'ursa_earthshock'} or to kill the chaser.`,
    lead: aimed(
      'roshan',
      line`Take Roshan as soon as he is up: ${'ursa_fury_swipes'} lets you do it with little help.`,
    ),
  },
  against: {
    lane: line`Back off once ${'ursa_fury_swipes'} has a few stacks on you, and let them expire before you return.`,
    safety: line`When he is missing, check Roshan and keep your distance: ${'ursa_overpower'} kills within one jump.`,
    fight: [
      aimed(
        'damage',
        line`Do not spend damage or stuns into ${'ursa_enrage'}; step away and go again when it ends.`,
      ),
      line`Never stand and trade against ${'ursa_fury_swipes'}: slow him, and keep moving.`,
    ],
  },
});
