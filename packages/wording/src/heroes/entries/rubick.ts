import {aimed, line, type HeroLines} from '../line';

export const rubick = (): HeroLines => ({
  playing: {
    lane: line`Bounce ${'rubick_fade_bolt'} onto their carry to cut his damage, and use ${'rubick_telekinesis'} to pull him out of position.`,
    fight: [
      line`Decide before the fight which spell you want, and use ${'rubick_spell_steal'} right after it is cast.`,
      line`Keep ${'rubick_telekinesis'} for a channel or for the hero who dives.`,
    ],
    safety: line`Use your cast range and stay at the very back; ${'rubick_telekinesis'} buys only a moment.`,
    lead: line`Keep a strong spell from ${'rubick_spell_steal'} for the next fight, and push while you hold it.`,
  },
  against: {
    lane: line`Trade when ${'rubick_fade_bolt'} has worn off, and do not stand near his tower, where ${'rubick_telekinesis'} can drop you.`,
    safety: line`${'rubick_telekinesis'} is instant and cancels a teleport, so leave before he is in range.`,
    fight: [
      aimed(
        'other',
        line`Cast a minor spell straight after your big one, so that ${'rubick_spell_steal'} takes the wrong one.`,
      ),
      aimed(
        'jump',
        line`Kill him early: he is frail, and a good spell from ${'rubick_spell_steal'} turns the fight.`,
      ),
    ],
  },
});
