import {capitalised, score, spelled} from '../../format';
import type {FindingWords} from '../findingWords';

export const missedFight: FindingWords<'missed_fight'> = {
  title: 'Missed a fight',
  happened: fight =>
    `${capitalised(spelled(fight.allies))} of your team took a fight that went ${score(fight)}. You were alive, and dealt no real damage in it.`,
  advice: (_, {position, support}) => [
    position === 1 &&
      'Skipping a fight can be right for a carry, if your team knows. Call it early, and take a tower elsewhere while they are busy.',
    support &&
      'Your spells decide fights however poor you are. Stay a short walk from your strongest core.',
    !support &&
      'When three teammates group, farm towards them, so that you are seconds away when it starts.',
    'If you cannot get there in time, ping them back before it begins.',
  ],
};
