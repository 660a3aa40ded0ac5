import {aimed, line, type HeroLines} from '../line';

export const dragonKnight = (): HeroLines => ({
  playing: {
    lane: line`Use ${'dragon_knight_breathe_fire'} to take the ranged creep and cut the enemy's damage at once.`,
    fight: [
      line`Be in ${'dragon_knight_elder_dragon_form'} before you jump, so that ${'dragon_knight_dragon_tail'} has its range.`,
      line`Put ${'dragon_knight_dragon_tail'} on the hero whom your team can kill within the stun, then stand in front.`,
    ],
    safety: line`You are tough but cannot escape: with ${'dragon_knight_elder_dragon_form'} down, farm near your team.`,
    lead: aimed(
      'any_objective',
      line`Spend every ${'dragon_knight_elder_dragon_form'} on a tower or Roshan.`,
    ),
  },
  against: {
    lane: line`Small harass is wasted on his regeneration; deny instead, and stay out of reach of ${'dragon_knight_dragon_tail'}.`,
    safety: line`In ${'dragon_knight_elder_dragon_form'}, ${'dragon_knight_dragon_tail'} is a long stun from range, so do not defend a tower alone.`,
    fight: [
      aimed(
        'damage',
        line`Do not open on him: kill the heroes behind him once ${'dragon_knight_dragon_tail'} is spent.`,
      ),
      line`Fight when ${'dragon_knight_elder_dragon_form'} has just ended; he is a slow melee hero until it returns.`,
    ],
  },
});
