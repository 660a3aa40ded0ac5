import {aimed, line, type HeroLines} from '../line';

export const marci = (): HeroLines => ({
  playing: {
    lane: line`Jump in with ${'marci_companion_run'}, then throw the enemy back to your partner with ${'marci_grapple'}.`,
    fight: [
      line`Start ${'marci_unleash'} as you reach a target, after their stuns are out or with immunity on.`,
      line`Go for a frail hero with ${'marci_companion_run'}; ${'marci_unleash'} is wasted on one who can kite you.`,
    ],
    safety: line`${'marci_companion_run'} needs an allied unit to jump from, so do not farm far from one.`,
    lead: aimed(
      'any_objective',
      line`Hunt with every ${'marci_unleash'}, and spend what is left of it on Roshan or a tower.`,
    ),
  },
  against: {
    lane: line`Keep your distance when she has an ally to ${'marci_companion_run'} from; ${'marci_grapple'} throws you behind her.`,
    safety: line`Do not try to outfight ${'marci_unleash'} alone; disable her and leave.`,
    fight: [
      line`Kite or disarm her during ${'marci_unleash'}, and fight when it has run out.`,
      line`Stand apart, so that ${'marci_companion_run'} stuns only one of you.`,
    ],
  },
});
