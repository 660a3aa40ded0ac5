import {aimed, line, type HeroLines} from '../line';

export const medusa = (): HeroLines => ({
  playing: {
    lane: line`Bounce ${'medusa_mystic_snake'} through creeps so that it reaches the hero last and brings back mana.`,
    fight: [
      line`Keep ${'medusa_stone_gaze'} for when they have committed onto you or your back line.`,
      line`Stand in the middle with ${'medusa_split_shot'} on, and hit; chasing one hero wastes your damage.`,
    ],
    safety: line`Your mana is your health: refill it with ${'medusa_mystic_snake'} before you farm a far lane.`,
    lead: line`Take Roshan, then walk at their base with ${'medusa_stone_gaze'} ready; they have to come to you.`,
  },
  against: {
    lane: line`Stand away from your creeps, so that ${'medusa_mystic_snake'} cannot bounce to you and refill her.`,
    safety: line`Step sideways out of ${'medusa_gorgon_grasp'}; rooted, you take her full damage.`,
    fight: [
      line`Turn your back when ${'medusa_stone_gaze'} starts, even with immunity, and return when it ends.`,
      aimed(
        'other',
        line`Burn her mana or kill her team first; while she stands, ${'medusa_split_shot'} hits all of you.`,
      ),
    ],
  },
});
