import {clock, score} from '../../format';
import {otherSide} from '../../match/sides';
import {scoreFor, type StudiedFight} from '../../study/fights';
import {takenBetween} from '../../study/objectives';
import type {ReplayView} from '../../study/playerView';
import {aliveAt, isDeadAt} from '../../study/replay';
import {detector} from '../detector';

export const CONVERSION_SEC = 90;
/** Earlier, heroes are back before a tower can fall. */
const FROM_SEC = 900;
const MIN_EXTRA_HEROES = 2;

/** Won fights that left the player alive, the team two heroes up, and time to use it. */
export function openings({
  replay,
  side,
  player,
  match,
}: ReplayView): StudiedFight[] {
  return replay.fights.filter(
    ({winner, lastDeathSec}) =>
      winner === side &&
      lastDeathSec >= FROM_SEC &&
      lastDeathSec + CONVERSION_SEC <=
        Math.min(match.durationSec, replay.judgedUntilSec) &&
      !isDeadAt(replay, player, lastDeathSec) &&
      aliveAt(replay, side, lastDeathSec) -
        aliveAt(replay, otherSide(side), lastDeathSec) >=
        MIN_EXTRA_HEROES,
  );
}

export const unconvertedFight = detector({
  kind: 'unconverted_fight',
  title: 'Nothing taken after a won fight',
  find(view) {
    const {replay, side} = view;
    return openings(view)
      .filter(
        fight =>
          takenBetween(
            replay.objectives,
            side,
            fight.startSec,
            fight.lastDeathSec + CONVERSION_SEC,
          ).length === 0,
      )
      .map(fight => ({
        // The chance drains as their timers run, from the moment that the fight is over.
        timeSec: fight.endSec,
        wonSec: fight.lastDeathSec,
        ...scoreFor(fight, side),
        allies: aliveAt(replay, side, fight.lastDeathSec),
        enemies: aliveAt(replay, otherSide(side), fight.lastDeathSec),
      }));
  },
  happened: fight =>
    `Your team won a fight ${score(fight)} at ${clock(fight.wonSec)} and had ${fight.allies} heroes alive against ${fight.enemies}, you among them. It took no building or Roshan in the next ${CONVERSION_SEC} s, and the edge ran out with their timers.`,
  advice: (_, {support}) => [
    support
      ? 'Ping the nearest tower or Roshan as the last kill lands, and walk there: someone has to call it.'
      : 'With two enemies dead, walk to the nearest tower or Roshan before any camp.',
    'Push the lanes out before you fight, so that a win leaves creeps at a tower.',
    'Heal on the way instead of going home: their timers are the only window you get.',
  ],
});
