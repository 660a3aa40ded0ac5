import {counted, score} from '../../format';
import type {FindingWords} from '../findingWords';
import {killedYou} from './phrases';

export const deathInLostFight: FindingWords<'death_in_lost_fight'> = {
  title: 'Died in a fight already lost',
  happened: (death, you) =>
    `Your team had already lost ${counted(death.fight.alliesDeadBefore, 'hero', 'heroes')} for ${death.fight.enemiesDeadBefore || 'none'} when, ${death.afterAllySec} s later, ${death.killer === null ? 'you died too' : killedYou(death, you)}. The fight went ${score(death.fight)}.`,
  advice: () => [
    'Two heroes down means the fight is over. Leave at once: alive, you can still defend what they go for next.',
    'Do not go back for a teammate who is already caught; that turns a lost fight into a wipe.',
    'Pick your way out before a fight starts, so that leaving takes no thought.',
  ],
};
