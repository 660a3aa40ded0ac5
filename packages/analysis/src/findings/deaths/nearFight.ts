import {clock, score} from '../../format';
import {scoreFor} from '../../study/fights';
import {deathDetector, killedYou} from './deathDetector';

export const deathBeforeFight = deathDetector({
  kind: 'death_before_fight',
  title: 'Died just before a fight',
  judge: ({nearFight, timeSec}, {side}) =>
    nearFight && timeSec < nearFight.firstDeathSec
      ? {fightSec: nearFight.firstDeathSec, ...scoreFor(nearFight, side)}
      : null,
  happened: (scene, fight) =>
    `${killedYou(scene)} ${fight.fightSec - scene.timeSec} s before the fight at ${clock(fight.fightSec)}, which went ${score(fight)}.`,
  advice: () => [
    'When a fight is coming, the first hero caught leaves the rest a hero short. Stay beside your team until it starts.',
    'If you are caught, tell your team at once to back off instead of coming for you.',
  ],
});

export const deathAfterFight = deathDetector({
  kind: 'death_after_fight',
  title: 'Died just after a fight',
  judge: ({nearFight, timeSec}, {side}) =>
    nearFight && timeSec > nearFight.lastDeathSec
      ? {
          fightSec: nearFight.firstDeathSec,
          afterSec: timeSec - nearFight.lastDeathSec,
          won: nearFight.winner === side,
          ...scoreFor(nearFight, side),
        }
      : null,
  happened: (scene, fight) =>
    `The fight at ${clock(fight.fightSec)} went ${score(fight)}, and ${fight.afterSec} s after its last death ${scene.killer === null ? 'you died too' : killedYou(scene)}.`,
  advice: (_, __, {won}) => [
    won &&
      'After a won fight, check your health and who is still alive before you chase or push.',
    'A fight is not over until you are out of their reach. Keep going until you are behind a tower.',
    'After a fight, heal before you go back to a wave or a camp.',
  ],
});
