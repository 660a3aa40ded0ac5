import {aimed, line, type HeroLines} from '../line';

export const omniknight = (): HeroLines => ({
  playing: {
    lane: line`Cast ${'omniknight_purification'} when an enemy stands beside its target, so that it heals and hurts at once.`,
    fight: [
      line`Give ${'omniknight_martyr'} to your core before the stuns land, not after.`,
      line`Hold ${'omniknight_guardian_angel'} until their attackers have committed their own cooldowns.`,
    ],
    safety: line`Stay behind the first jump: if you are silenced first, neither ${'omniknight_martyr'} nor ${'omniknight_guardian_angel'} gets cast.`,
    lead: line`Put ${'omniknight_martyr'} on the core who hits the tower, and keep ${'omniknight_guardian_angel'} for their counterattack.`,
  },
  against: {
    lane: line`Do not stand in melee beside his wounded partner: ${'omniknight_purification'} heals him and bursts you.`,
    safety: line`Do not let him walk up to you: after ${'omniknight_hammer_of_purity'} slows you, you will not get away.`,
    fight: [
      aimed(
        'disable',
        line`Start on him with a silence or stun, or ${'omniknight_martyr'} and ${'omniknight_purification'} undo your jump.`,
      ),
      aimed(
        'damage',
        line`Stop attacking into ${'omniknight_guardian_angel'}: use magic damage, or back off until it ends.`,
      ),
    ],
  },
});
