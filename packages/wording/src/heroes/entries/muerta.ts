import {aimed, line, type HeroLines} from '../line';

export const muerta = (): HeroLines => ({
  playing: {
    lane: line`Bounce ${'muerta_dead_shot'} off a tree or creep, so that the fear walks them toward you.`,
    fight: [
      line`Use ${'muerta_pierce_the_veil'} when their attackers commit on you, or once their immunity has run out.`,
      line`Put ${'muerta_the_calling'} on their casters, and push them back into it with ${'muerta_dead_shot'}.`,
    ],
    safety: line`${'muerta_pierce_the_veil'} stops attacks but not spells, and you have no escape: farm behind your team.`,
    lead: line`Take fights while ${'muerta_pierce_the_veil'} is ready, and guard the tower's approach with ${'muerta_the_calling'}.`,
  },
  against: {
    lane: line`Watch the trees and creeps beside you: ${'muerta_dead_shot'} ricochets off them, and its fear can walk you toward her.`,
    safety: line`Leave ${'muerta_the_calling'} between its spirits; touching one silences you.`,
    fight: [
      aimed(
        'damage',
        line`Do not attack her during ${'muerta_pierce_the_veil'}: use spells, or get out of range until it ends.`,
      ),
      line`Keep your magic protection for ${'muerta_pierce_the_veil'}, which turns her attacks into magic damage.`,
    ],
  },
});
