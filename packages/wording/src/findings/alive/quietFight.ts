import {score, whole} from '../../format';
import {playing} from '../advice/heroLines';
import type {FindingWords} from '../findingWords';

export const quietFight: FindingWords<'quiet_fight'> = {
  title: 'Little impact in a lost fight',
  happened: fight =>
    `You survived a ${score(fight)} fight, but ${fight.casts === null ? '' : `cast ${fight.casts === 0 ? 'no' : 'one'} spell and `}dealt ${fight.damage > 0 ? `only ${whole(fight.damage)}` : 'none'} of your team's ${whole(fight.teamDamage)} damage.`,
  advice: ({casts}, _, matchup) => [
    ...(matchup ? playing(matchup.own, 'fight') : []),
    casts !== null &&
      'Be in range when it starts, and get every spell out before you leave.',
    'Your team fights around your damage: be in range when it starts, or say that you are not ready.',
    'Hit whoever is closest and safe instead of waiting for the perfect target.',
  ],
};
