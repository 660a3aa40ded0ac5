import {scoreFor} from '../../study/fights';
import {deathDetector} from './deathDetector';

export const deathBeforeFight = deathDetector({
  kind: 'death_before_fight',
  judge: ({nearFight, timeSec}, {side}) =>
    nearFight && timeSec < nearFight.firstDeathSec
      ? {fightSec: nearFight.firstDeathSec, ...scoreFor(nearFight, side)}
      : null,
});

export const deathAfterFight = deathDetector({
  kind: 'death_after_fight',
  judge: ({nearFight, timeSec}, {side}) =>
    nearFight && timeSec > nearFight.lastDeathSec
      ? {
          fightSec: nearFight.firstDeathSec,
          afterSec: timeSec - nearFight.lastDeathSec,
          won: nearFight.winner === side,
          ...scoreFor(nearFight, side),
        }
      : null,
});
