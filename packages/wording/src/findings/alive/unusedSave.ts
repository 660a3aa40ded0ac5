import {itemName} from '@gma/analysis';
import {score} from '../../format';
import {heroAt, heroList} from '../../names';
import {advise, item, spell} from '../advice/advice';
import type {FindingWords} from '../findingWords';

export const unusedSave: FindingWords<'unused_save'> = {
  title: 'A save left unused',
  happened: (fight, you) =>
    `${heroList(you, fight.fallen)} died in a ${score(fight)} fight that you survived without using ${itemName(fight.item)}.`,
  advice({item: key, fallen}, you, matchup) {
    const [save, ally] = [item(key), heroList(you, fallen.slice(0, 1))];
    const threat = matchup?.threats.find(({answer}) => answer?.item === key);
    const isForOne = [
      'glimmer_cape',
      'force_staff',
      'lotus_orb',
      'solar_crest',
      'pavise',
    ].includes(key);
    return [
      threat &&
        !isForOne &&
        advise`${save} covers everyone near you against ${heroAt(you, threat.player)}'s ${spell(threat.spell)}: press it as that starts.`,
      threat &&
        advise`${save} is your answer to ${heroAt(you, threat.player)}'s ${spell(threat.spell)}: stay in range of whomever that is meant for.`,
      isForOne
        ? advise`Stay in range of ${ally}, and use ${save} on the first burst, not at low health.`
        : advise`${save} covers everyone near you: stand with ${ally}, and press it as their damage starts.`,
      'Before a fight, decide whom your item is for, and watch that hero rather than the enemy.',
    ];
  },
};
