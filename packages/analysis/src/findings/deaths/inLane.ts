import {ordinal, sentences} from '../../format';
import {LANING_ENDS_SEC} from '../../study/lanes';
import {heroOf} from '../../study/playerView';
import {company, deathDetector, killedYou} from './deathDetector';

const RUNE_FIGHT_SEC = 30;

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
    const isLaning =
      scene.timeSec > RUNE_FIGHT_SEC &&
      scene.killer !== null &&
      opponents !== undefined;
    const wasOpponent = isLaning && opponents.includes(scene.killer ?? '');
    return {
      nth: view.scenes.indexOf(scene) + 1,
      wasOpponent,
      fromAnotherLane: isLaning && !wasOpponent,
    };
  },
  happened(scene, {nth, wasOpponent, fromAnotherLane}) {
    const who = wasOpponent
      ? 'your lane opponent'
      : fromAnotherLane && 'from another lane';
    const opening = who
      ? `${scene.killer}, ${who}, killed you`
      : `${killedYou(scene)} ${scene.timeSec > RUNE_FIGHT_SEC ? 'during laning' : 'before the lanes had begun'}`;
    return sentences(
      `${opening}${nth > 1 ? `: already your ${ordinal(nth)} death` : ''}.`,
      company(scene),
    );
  },
  advice: ({timeSec, killer, fight}, {support}, {nth, fromAnotherLane}) => [
    timeSec <= RUNE_FIGHT_SEC &&
      'A bounty rune is worth less than a death: contest it only when you have the numbers.',
    fight !== null &&
      'An early skirmish goes to the side that brings more heroes. Count who can arrive before you join one or stay in it.',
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
