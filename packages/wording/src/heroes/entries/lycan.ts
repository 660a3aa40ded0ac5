import {aimed, line, type HeroLines} from '../line';

export const lycan = (): HeroLines => ({
  playing: {
    lane: line`Use ${'lycan_summon_wolves'} to deny and to chase the support, and pull them back before they die.`,
    fight: [
      line`Cast ${'lycan_shapeshift'} out of sight, then run past the front line at a support.`,
      line`Use ${'lycan_howl'} as your units reach the target, and leave before ${'lycan_shapeshift'} ends.`,
    ],
    safety: line`Scout with ${'lycan_summon_wolves'}, and start ${'lycan_shapeshift'} early when ganked; the change takes a moment.`,
    lead: line`Send ${'lycan_summon_wolves'} at buildings after every kill, and end before their area damage grows.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Kill ${'lycan_summon_wolves'} when they step up; he is a weak laner without them.`,
    ),
    safety: line`You cannot outrun or slow ${'lycan_shapeshift'}: stun him, or get to a teammate.`,
    fight: [
      line`Disable him or back off when ${'lycan_shapeshift'} starts, and fight during its long cooldown.`,
      aimed(
        'other',
        line`Clear ${'lycan_summon_wolves'} and his creeps with area spells, and keep a teleport for your towers.`,
      ),
    ],
  },
});
