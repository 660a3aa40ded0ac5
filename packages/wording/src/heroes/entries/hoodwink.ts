import {aimed, line, type HeroLines} from '../line';

export const hoodwink = (): HeroLines => ({
  playing: {
    lane: line`Plant a tree with ${'hoodwink_acorn_shot'} where there is none, and catch them on it with ${'hoodwink_bushwhack'}.`,
    fight: [
      line`Charge ${'hoodwink_sharpshooter'} on a hero held by ${'hoodwink_bushwhack'} or a teammate's stun.`,
      line`Aim ${'hoodwink_sharpshooter'} at the core who depends on a passive; it breaks him.`,
    ],
    safety: line`Stay along the trees, where ${'hoodwink_scurry'} takes you somewhere they cannot follow.`,
    lead: line`Push side waves with ${'hoodwink_acorn_shot'} from the trees, and pick off the defender with ${'hoodwink_bushwhack'}.`,
  },
  against: {
    lane: line`Stand away from trees, and cut the one that ${'hoodwink_acorn_shot'} plants, so that ${'hoodwink_bushwhack'} has nothing to hold.`,
    safety: line`Do not retreat along the tree line: ${'hoodwink_bushwhack'} into ${'hoodwink_sharpshooter'} kills from fog.`,
    fight: [
      line`Step out of the line of ${'hoodwink_sharpshooter'}, or block it for a low teammate.`,
      aimed(
        'disable',
        line`Do not chase ${'hoodwink_scurry'} into the trees; catch her with a stun or leave her.`,
      ),
    ],
  },
});
