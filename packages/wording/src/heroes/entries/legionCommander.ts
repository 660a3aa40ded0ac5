import {aimed, fails, line, type HeroLines} from '../line';

export const legionCommander = (): HeroLines => ({
  playing: {
    lane: line`Cast ${'legion_commander_overwhelming_odds'} when both heroes stand in their wave, and trade near creeps for ${'legion_commander_moment_of_courage'}.`,
    fight: [
      line`Turn on your items before ${'legion_commander_duel'}, since you cannot use them inside it.`,
      line`Pick a ${'legion_commander_duel'} target whom your team can reach, away from his save; keep ${'legion_commander_press_the_attack'} for a stunned ally.`,
    ],
    safety: line`Do not start a ${'legion_commander_duel'} in fog with enemies unaccounted for: you are held as much as he is.`,
    lead: line`Hunt each time ${'legion_commander_duel'} is ready, with a teammate for damage; every win is permanent.`,
  },
  against: {
    lane: line`Stand away from your creeps, which add damage to ${'legion_commander_overwhelming_odds'}, and do not trade into ${'legion_commander_moment_of_courage'}.`,
    safety: line`Do not farm alone when she is missing: every lost ${'legion_commander_duel'} makes her stronger for good.`,
    fight: [
      line`${'legion_commander_duel'} goes through ${fails('black_king_bar')}: stay near a teammate who can save you or disable her.`,
      aimed(
        'other',
        line`When a teammate is in ${'legion_commander_duel'}, stun or disarm her at once instead of running.`,
      ),
    ],
  },
});
