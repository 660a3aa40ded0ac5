import {
  itemName,
  spellNameOf,
  type MatchupStrength,
  type Viewpoint,
} from '@gma/analysis';
import {counted, lead, whole} from '../../format';
import {heroAt, heroList} from '../../names';

export function sayMatchup(
  facts: MatchupStrength,
  you: Viewpoint,
): {title: string; text: string} {
  switch (facts.kind) {
    case 'won_lane': {
      const {lane, kills} = facts;
      const who =
        lane.partners.length === 0
          ? 'You were'
          : lane.compares === 'sides'
            ? 'Your side was'
            : "Your side's richest hero was";
      return {
        title: `Won the lane against ${heroList(you, lane.opponents)}`,
        text: `${who} ${lead(lane.goldLead)} in gold at 10:00${kills > 0 ? `, with ${counted(kills, 'kill')} of yours` : ''}.`,
      };
    }
    case 'shut_down': {
      const {enemy, kills, deaths, gpm, usualGpm} = facts;
      return {
        title: `Shut down ${heroAt(you, enemy)}`,
        text: `You took ${kills === deaths ? `all ${kills}` : `${kills} of the ${deaths}`} kills on ${heroAt(you, enemy)}, who earned ${whole(gpm)} gold a minute; ${whole(usualGpm)} is usual.`,
      };
    }
    case 'right_item':
      return {
        title: `An answer to ${heroAt(you, facts.enemy)}`,
        text: `Your ${itemName(facts.item)} ${facts.result === 'stops' ? 'stops' : 'can dispel the debuff of'} ${spellNameOf(facts.spell)}, and you died less than your peers do.`,
      };
  }
}
