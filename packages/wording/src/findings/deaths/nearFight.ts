import {clock, score} from '../../format';
import {heroAt} from '../../names';
import {advise, spell} from '../advice/advice';
import {avoidingCatch} from '../advice/survival';
import type {FindingWords} from '../findingWords';
import {killedYou} from './phrases';

export const deathBeforeFight: FindingWords<'death_before_fight'> = {
  title: 'Died just before a fight',
  happened: (death, you) =>
    `${killedYou(death, you)} just before the fight at ${clock(death.fightSec)}, which went ${score(death)}.`,
  advice: (_, you, matchup) => [
    ...avoidingCatch(matchup, you),
    'When a fight is coming, stay beside your team until it starts.',
    'If you are caught, tell your team at once to back off instead of coming for you.',
  ],
};

export const deathAfterFight: FindingWords<'death_after_fight'> = {
  title: 'Died just after a fight',
  happened: (death, you) =>
    `${killedYou(death, you)} ${death.afterSec} s after the ${score(death)} fight at ${clock(death.fightSec)} had ended.`,
  advice({won}, you, matchup) {
    const threat = matchup?.threats.find(
      ({isUltimate, isPassive, danger}) =>
        !isUltimate &&
        !isPassive &&
        danger !== 'attacks' &&
        danger !== 'damage',
    );
    const [hero, theirs] = threat
      ? [heroAt(you, threat.player), spell(threat.spell)]
      : [];
    return [
      hero &&
        theirs &&
        (won
          ? advise`Even after a won fight, ${hero} has ${theirs}: check your health before you chase.`
          : advise`${hero}'s ${theirs} is soon back after a fight: keep going until you are behind a tower.`),
      ...avoidingCatch(matchup, you),
      won &&
        'After a won fight, check your health and who is still alive before you chase or push.',
      'A fight is not over until you are behind a tower.',
      'After a fight, heal before you go back to a wave or a camp.',
    ];
  },
};
