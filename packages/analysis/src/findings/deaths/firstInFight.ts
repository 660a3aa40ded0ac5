import {score} from '../../format';
import {deathDetector, killedYou} from './deathDetector';

export const deathFirstInFight = deathDetector({
  kind: 'death_first_in_fight',
  title: 'First to die in a fight',
  judge: ({fight}) =>
    fight && fight.alliesDeadBefore + fight.enemiesDeadBefore === 0
      ? {fight}
      : null,
  happened: (scene, {fight}) =>
    `${killedYou(scene)} at the start of a fight that went ${score(fight)}.`,
  advice: ({wasTopEarner, killer}, {position, support}) => [
    position === 3 &&
      'Going in first is often your job, but only with your team in range to follow. Count them before you jump.',
    support &&
      'Stay out of sight until the fight has started: your spells help only while you are alive to cast them.',
    position <= 2 &&
      wasTopEarner &&
      'You had the most gold on your team, so you are their target. Enter after their first stuns are spent.',
    position <= 2 &&
      'Let a teammate show first, and join once you have seen who they commit on.',
    killer !== null &&
      `Before the next fight, find ${killer} and keep a teammate between the two of you.`,
    'When a fight is brewing, be the second hero they see, never the first.',
  ],
});
