import {aimed, line, type HeroLines} from '../line';

export const trollWarlord = (): HeroLines => ({
  playing: {
    lane: line`Slow with ${'troll_warlord_whirling_axes_ranged'}, then close in and blind them with ${'troll_warlord_whirling_axes_melee'}.`,
    fight: [
      line`Stay on one target: changing it throws away ${'troll_warlord_fervor'}.`,
      line`Use ${'troll_warlord_battle_trance'} late, with a target in reach who cannot get away; you lose control while it lasts.`,
    ],
    safety: line`${'troll_warlord_battle_trance'} is no escape, so keep clear of heroes who can kite you and then finish you.`,
    lead: aimed(
      'any_objective',
      line`Take Roshan and towers at every chance: ${'troll_warlord_fervor'} makes short work of both.`,
    ),
  },
  against: {
    lane: line`Do not trade attacks while ${'troll_warlord_whirling_axes_melee'} has blinded you.`,
    safety: line`Never duel him: ${'troll_warlord_fervor'} builds with each hit, and ${'troll_warlord_berserkers_rage'} can root you as you leave.`,
    fight: [
      line`He cannot die during ${'troll_warlord_battle_trance'}: get out of reach, and kill him when it ends.`,
      aimed(
        'disable',
        line`Stun him through his last third of health, so that he never casts ${'troll_warlord_battle_trance'}.`,
      ),
    ],
  },
});
