import {score, whole} from '../../format';
import type {FindingWords} from '../findingWords';

export const quietFight: FindingWords<'quiet_fight'> = {
  title: 'Little damage in a lost fight',
  happened: fight =>
    `You survived a fight that went ${score(fight)}, but dealt ${fight.damage > 0 ? `only ${whole(fight.damage)}` : 'none'} of your team's ${whole(fight.teamDamage)} damage.`,
  advice: () => [
    'Your team fights around your damage. Be in range when it starts, or tell them beforehand that you are not ready.',
    'Hit whoever is closest and safe instead of waiting for the perfect target.',
  ],
};
