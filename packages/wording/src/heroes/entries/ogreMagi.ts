import {aimed, line, type HeroLines} from '../line';

export const ogreMagi = (): HeroLines => ({
  playing: {
    lane: line`Stand in front and trade with ${'ogre_magi_ignite'}; you outlast almost any support.`,
    fight: [
      line`Have ${'ogre_magi_bloodlust'} on your cores before the fight begins.`,
      line`Keep ${'ogre_magi_fireblast'} for the hero who dives your carry, and take the hits meant for him.`,
    ],
    safety: line`You are tough but have no escape: ${'ogre_magi_fireblast'} stops one chaser, so do not walk into three.`,
    lead: aimed(
      'any_objective',
      line`Keep ${'ogre_magi_bloodlust'} on whoever hits the tower or Roshan, and stand in front of him.`,
    ),
  },
  against: {
    lane: line`Do not trade with him: he outlasts you under ${'ogre_magi_ignite'}. Go on his partner instead.`,
    safety: line`Do not count on surviving ${'ogre_magi_fireblast'} at half health; ${'ogre_magi_multicast'} can repeat it several times.`,
    fight: [
      aimed(
        'damage',
        line`Do not open on him; he wants your spells. Go past once ${'ogre_magi_fireblast'} is spent.`,
      ),
      aimed(
        'other',
        line`Dispel ${'ogre_magi_bloodlust'} from his carry if you can; it is his biggest part in a late fight.`,
      ),
    ],
  },
});
