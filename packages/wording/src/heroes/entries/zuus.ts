import {aimed, line, type HeroLines} from '../line';

export const zuus = (): HeroLines => ({
  playing: {
    lane: line`Last-hit with ${'zuus_arc_lightning'} so that it bounces onto the hero, and watch your mana for the kill.`,
    fight: [
      line`Cast ${'zuus_lightning_bolt'} and ${'zuus_arc_lightning'} from the very back; your damage comes from staying alive for many casts.`,
      line`Use ${'zuus_thundergods_wrath'} as the fight starts, for the damage and vision, instead of saving it to steal a kill.`,
    ],
    safety: line`${'zuus_heavenly_jump'} is your only escape: face away first, and do not walk ahead of your team.`,
    lead: line`Find their wards with ${'zuus_lightning_bolt'}, and watch every lane for a hero whom ${'zuus_thundergods_wrath'} would finish.`,
  },
  against: {
    lane: line`Stand away from the creeps that ${'zuus_arc_lightning'} bounces through, and bring extra regeneration.`,
    safety: line`Heal before you farm on: ${'zuus_thundergods_wrath'} finishes a low hero anywhere on the map.`,
    fight: [
      aimed(
        'jump',
        line`Reach him first, after ${'zuus_heavenly_jump'} is spent: left alone at the back, he outdamages everyone.`,
      ),
      line`Do not drag out a stand-off; ${'zuus_lightning_bolt'} wears you down from beyond your range.`,
    ],
  },
});
