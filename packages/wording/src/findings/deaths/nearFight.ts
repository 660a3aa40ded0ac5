import {clock, score} from '../../format';
import type {FindingWords} from '../findingWords';
import {killedYou} from './phrases';

export const deathBeforeFight: FindingWords<'death_before_fight'> = {
  title: 'Died just before a fight',
  happened: (death, you) =>
    `${killedYou(death, you)} ${death.fightSec - death.timeSec} s before the fight at ${clock(death.fightSec)}, which went ${score(death)}.`,
  advice: () => [
    'When a fight is coming, the first hero caught leaves the rest a hero short. Stay beside your team until it starts.',
    'If you are caught, tell your team at once to back off instead of coming for you.',
  ],
};

export const deathAfterFight: FindingWords<'death_after_fight'> = {
  title: 'Died just after a fight',
  happened: (death, you) =>
    `The fight at ${clock(death.fightSec)} went ${score(death)}, and ${death.afterSec} s after its last death ${death.killer === null ? 'you died too' : killedYou(death, you)}.`,
  advice: ({won}) => [
    won &&
      'After a won fight, check your health and who is still alive before you chase or push.',
    'A fight is not over until you are out of their reach. Keep going until you are behind a tower.',
    'After a fight, heal before you go back to a wave or a camp.',
  ],
};
