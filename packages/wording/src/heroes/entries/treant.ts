import {aimed, line, type HeroLines} from '../line';

export const treant = (): HeroLines => ({
  playing: {
    lane: line`Trade with your heavy attack from the trees, and lay ${'treant_natures_grasp'} along their way back.`,
    fight: [
      line`Cast ${'treant_overgrowth'} after their cores have used their immunity and dispels; then it holds them.`,
      line`Put ${'treant_living_armor'} on whoever they focus, early, while he has health to protect.`,
    ],
    safety: line`Move through the trees and stay out of the open, where you are slow; ${'treant_natures_grasp'} covers your retreat.`,
    lead: line`Repair your towers with ${'treant_living_armor'} between fights, and ward deep from the trees.`,
  },
  against: {
    lane: line`Keep away from the tree line, and step off ${'treant_natures_grasp'} instead of walking along it.`,
    safety: line`Carry detection near trees: he watches from them and holds you with ${'treant_overgrowth'}.`,
    fight: [
      line`${'treant_overgrowth'} roots you through immunity that is already on, so keep your dispel until after it lands.`,
      aimed(
        'other',
        line`Finish a tower once you start it, or ${'treant_living_armor'} heals it back.`,
      ),
    ],
  },
});
