import {aimed, fails, line, type HeroLines} from '../line';

export const spiritBreaker = (): HeroLines => ({
  playing: {
    lane: line`Trade hits for ${'spirit_breaker_greater_bash'}, and look at the other lanes for a ${'spirit_breaker_charge_of_darkness'} whenever yours is safe.`,
    fight: [
      line`Aim ${'spirit_breaker_charge_of_darkness'} at a hero in the back, so that you bash everyone on the way.`,
      line`Use ${'spirit_breaker_bulldoze'} just before you arrive, and keep ${'spirit_breaker_nether_strike'} for an immune core or a channel.`,
    ],
    safety: line`Keep ${'spirit_breaker_charge_of_darkness'} as your way out: aim it at a far creep before their stun is in range.`,
    lead: line`Push far waves with ${'spirit_breaker_charge_of_darkness'}, and go for any hero who shows alone to stop them.`,
  },
  against: {
    lane: line`Do not trade in melee against ${'spirit_breaker_greater_bash'}, and tell your team the moment he leaves the lane.`,
    safety: line`${'spirit_breaker_charge_of_darkness'} comes from anywhere once they see you, so ward its path and farm out of their vision.`,
    fight: [
      line`${'spirit_breaker_greater_bash'} and ${'spirit_breaker_nether_strike'} go through ${fails('black_king_bar')}: do not channel or teleport near him.`,
      aimed(
        'disable',
        line`Stop ${'spirit_breaker_charge_of_darkness'} with a stun or root on its way in, and stand off its line.`,
      ),
    ],
  },
});
