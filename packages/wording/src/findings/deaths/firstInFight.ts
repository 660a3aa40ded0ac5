import {score} from '../../format';
import {heroAt} from '../../names';
import type {FindingWords} from '../findingWords';
import {killedYou} from './phrases';

export const deathFirstInFight: FindingWords<'death_first_in_fight'> = {
  title: 'First to die in a fight',
  happened: (death, you) =>
    `${killedYou(death, you)} at the start of a fight that went ${score(death.fight)}.`,
  advice: ({wasTopEarner, killer}, you) => [
    you.position === 3 &&
      'Going in first is often your job, but only with your team in range to follow. Count them before you jump.',
    you.support &&
      'Stay out of sight until the fight has started: your spells help only while you are alive to cast them.',
    you.position <= 2 &&
      wasTopEarner &&
      'You had the most gold on your team, so you are their target. Enter after their first stuns are spent.',
    you.position <= 2 &&
      'Let a teammate show first, and join once you have seen who they commit on.',
    killer !== null &&
      `Before the next fight, find ${heroAt(you, killer)} and keep a teammate between the two of you.`,
    'When a fight is brewing, be the second hero they see, never the first.',
  ],
};
