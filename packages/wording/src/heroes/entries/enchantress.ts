import {aimed, line, type HeroLines} from '../line';

export const enchantress = (): HeroLines => ({
  playing: {
    lane: line`Bring a jungle creep to the lane with ${'enchantress_enchant'}, and use it to drive their carry off the wave.`,
    fight: [
      line`Throw ${'enchantress_impetus'} from as far as you can, at heroes who are running away.`,
      line`Use ${'enchantress_enchant'} to dispel a buff from their core, and start ${'enchantress_natures_attendants'} before you are low.`,
    ],
    safety: line`${'enchantress_untouchable'} stops attackers, not spells, so stay away from their nukers.`,
    lead: line`Take the first towers with a creep from ${'enchantress_enchant'}, then hold their jungle with it.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Kill the creep that she takes with ${'enchantress_enchant'}, and do not trade into ${'enchantress_natures_attendants'}.`,
    ),
    safety: line`Running in a straight line makes ${'enchantress_impetus'} hurt more: break her vision in the trees.`,
    fight: [
      aimed(
        'damage',
        line`Kill her with spells: ${'enchantress_untouchable'} slows your attacks to a crawl, and her health is low.`,
      ),
      aimed(
        'jump',
        line`Close in on her: ${'enchantress_impetus'} does little at short range.`,
      ),
    ],
  },
});
