import {aimed, line, type HeroLines} from '../line';

export const skeletonKing = (): HeroLines => ({
  playing: {
    lane: line`Spend ${'skeleton_king_mortal_strike'} on the hero when it is ready, and release ${'skeleton_king_bone_guard'} after ${'skeleton_king_hellfire_blast'} for a kill.`,
    fight: [
      line`Go in first while ${'skeleton_king_reincarnation'} is ready, and make them spend their spells on your first life.`,
      line`Put ${'skeleton_king_hellfire_blast'} on a support and kill him, so that they cannot afford to ignore you.`,
    ],
    safety: line`Check the cooldown and mana for ${'skeleton_king_reincarnation'} before you show; without it you have no escape.`,
    lead: aimed(
      'buildings',
      line`Send ${'skeleton_king_bone_guard'} down a lane and hit towers from the front while you have two lives.`,
    ),
  },
  against: {
    lane: line`Stay back when ${'skeleton_king_mortal_strike'} is ready, and clear the skeletons from ${'skeleton_king_bone_guard'} for gold.`,
    safety: line`${'skeleton_king_hellfire_blast'} holds you for a ${'skeleton_king_mortal_strike'} hit, so keep out of its range when you are alone.`,
    fight: [
      aimed(
        'damage',
        line`Do not spend big spells on his first life: ${'skeleton_king_reincarnation'} brings him back when you have nothing left.`,
      ),
      aimed(
        'damage',
        line`Kill his team first, and step away before ${'skeleton_king_reincarnation'} slows everyone around him.`,
      ),
    ],
  },
});
