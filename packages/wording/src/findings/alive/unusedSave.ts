import {itemName} from '@gma/analysis';
import {score} from '../../format';
import {heroList} from '../../names';
import type {FindingWords} from '../findingWords';

export const unusedSave: FindingWords<'unused_save'> = {
  title: 'A save left unused',
  happened: (fight, you) =>
    `${heroList(you, fight.fallen)} died in a fight that went ${score(fight)}. You survived it without using your ${itemName(fight.item)}.`,
  advice: ({item}) => [
    `Stand within range of the teammate they will jump, and use ${itemName(item)} on the first burst instead of waiting for low health.`,
    'Before a fight, decide whom your item is for, and watch that hero rather than the enemy.',
  ],
};
