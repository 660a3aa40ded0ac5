import {aimed, line, type HeroLines} from '../line';

export const chen = (): HeroLines => ({
  playing: {
    lane: line`Bring a strong creep to the lane with ${'chen_holy_persuasion'} early, and attack whoever has ${'chen_penitence'} on him.`,
    fight: [
      line`Cast ${'chen_hand_of_god'} while your cores can still turn the fight, not on their last sliver of health.`,
      line`Keep the creeps from ${'chen_holy_persuasion'} near your team for their auras, and use their spells one by one.`,
    ],
    safety: line`Send the creeps from ${'chen_holy_persuasion'} ahead and stay behind them; you have no escape of your own.`,
    lead: line`Group and take towers now: the army from ${'chen_holy_persuasion'} gets weaker with every minute.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Block or clear the nearby camps, so that ${'chen_holy_persuasion'} has nothing to take.`,
    ),
    safety: line`When ${'chen_penitence'} lands, leave at once: his creeps are about to surround you.`,
    fight: [
      aimed(
        'other',
        line`Count on ${'chen_hand_of_god'} in every dive, wherever he is: bring more damage than the kill seems to need.`,
      ),
      aimed(
        'other',
        line`Kill the creeps from ${'chen_holy_persuasion'} with area spells; their auras are what keep his team alive.`,
      ),
    ],
  },
});
