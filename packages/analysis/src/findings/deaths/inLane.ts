import {ordinal, sentences} from '../../format';
import {LANING_ENDS_SEC} from '../../study/lanes';
import {heroOf} from '../../study/playerView';
import {company, deathDetector, killedYou} from './deathDetector';

export const deathInLane = deathDetector({
  kind: 'death_in_lane',
  title: 'Died during laning',
  judge(scene, view) {
    if (scene.timeSec >= LANING_ENDS_SEC) {
      return null;
    }
    const opponents = view.lane?.opponents.map(opponent =>
      heroOf(view, opponent),
    );
    return {
      nth: view.scenes.indexOf(scene) + 1,
      fromAnotherLane:
        scene.timeSec > 0 &&
        scene.killer !== null &&
        opponents?.includes(scene.killer) === false,
    };
  },
  happened: (scene, {nth, fromAnotherLane}) =>
    sentences(
      fromAnotherLane
        ? `${scene.killer}, who was not laning against you, killed you`
        : killedYou(scene),
      scene.timeSec < 0
        ? 'before the horn.'
        : `during laning${nth > 1 ? `, already your ${ordinal(nth)} death` : ''}.`,
      company(scene),
    ),
  advice: ({timeSec, killer}, {support}, {nth, fromAnotherLane}) => [
    timeSec < 30 &&
      'A bounty rune is worth less than a death: contest it only when you have the numbers.',
    fromAnotherLane &&
      'When an enemy from another lane is off the map, play next to your tower until they show.',
    nth > 1 &&
      'Each death leaves them stronger for the next try. After one, buy regeneration and give up the creeps you cannot reach safely.',
    support &&
      'Trade hits only from full health, and from the side of the lane where both of them cannot reach you.',
    killer !== null &&
      `Stay above half health against ${killer}, and step back each time they gain a level before you.`,
    'Pull the wave towards your tower instead of walking past it for a last hit.',
  ],
});
