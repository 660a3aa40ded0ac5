import {itemName} from '@gma/analysis';
import {score} from '../../format';

import {advise, item} from '../advice/advice';
import {sayAnswer} from '../advice/counters';
import type {FindingWords} from '../findingWords';

export const unusedItem: FindingWords<'unused_item'> = {
  title: 'An item left unused',
  happened: fight =>
    `You survived a ${score(fight)} fight without using ${itemName(fight.item)}.`,
  advice: ({item: key, target}, you) => [
    target && sayAnswer(target.answer, target.player, you),
    advise`${item(key)} is soon back, so do not save it: use it as soon as one of them commits.`,
    'Choose a target for each item before the fight starts.',
  ],
};
