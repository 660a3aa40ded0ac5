import {aimed, line, type HeroLines} from '../line';

export const clinkz = (): HeroLines => ({
  playing: {
    lane: line`Harass with ${'clinkz_searing_arrows'} cast by hand, and eat the ranged creep with ${'clinkz_death_pact'} to heal.`,
    fight: [
      line`Come out of ${'clinkz_wind_walk'} beside their back line, and use ${'clinkz_strafe'} on one frail hero.`,
      line`Enter with ${'clinkz_death_pact'} already eaten and after the stuns are out; you cannot survive being focused.`,
    ],
    safety: line`Check who carries detection before you rely on ${'clinkz_wind_walk'}, and leave before they are close.`,
    lead: line`Kill a lone hero out of ${'clinkz_wind_walk'}, then spend the next ${'clinkz_strafe'} on his tower.`,
  },
  against: {
    lane: line`Keep trades short against ${'clinkz_searing_arrows'}, and have detection ready before he learns ${'clinkz_wind_walk'}.`,
    safety: line`Farm near a sentry or a teammate: he arrives unseen in ${'clinkz_wind_walk'} and kills within one ${'clinkz_strafe'}.`,
    fight: [
      line`Disable him or break his line of sight when ${'clinkz_strafe'} starts; it is most of his damage.`,
      aimed(
        'other',
        line`Reveal him as you go on him, or ${'clinkz_wind_walk'} takes him out of the fight.`,
      ),
    ],
  },
});
