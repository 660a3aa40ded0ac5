import type {Outcome} from '@gma/contract';
import {teamFights} from '../../findings/alive/missedFight';
import {sideOf} from '../../match/sides';
import {shareIn} from '../../study/fightShare';
import {LANING_ENDS_SEC} from '../../study/lanes';
import {untimedDeaths, type ReplayView} from '../../study/playerView';
import type {Decline} from './decline';
import {deathsIn, fightsLostIn, isDuring} from './events';
import {holds} from '../../match';

/** What the player did while the team's chance fell. */
export type OwnPart =
  // The replay has no log of deaths.
  | {kind: 'lane_only'; lane: Outcome}
  | {
      kind: 'involved';
      lane: Outcome | null;
      missedFightSec: number | null;
      deathTimes: number[];
      diedFirst: boolean;
    }
  // The log has a death that may have been a revival.
  | {kind: 'unclear'}
  | {
      kind: 'survived';
      lane: Outcome | null;
      hasUntimedDeaths: boolean;
      kills: number;
      mistakeSec: number | null;
    };

export function ownPartOf(
  decline: Decline,
  view: ReplayView,
  mistakeTimes: readonly number[],
): OwnPart | null {
  const {replay, player, side} = view;
  const {pace, from, to} = decline;
  const beganInLane =
    pace === 'slide' &&
    from.timeSec < LANING_ENDS_SEC &&
    to.timeSec >= LANING_ENDS_SEC;
  const lane = beganInLane && view.lane ? view.lane.outcome : null;
  if (!holds(replay.timeline, 'kills')) {
    return lane && {kind: 'lane_only', lane};
  }

  const missed = fightsLostIn(decline, view).find(
    fight =>
      shareIn(fight, view).presence === 'absent' &&
      teamFights(view).includes(fight),
  );
  const deaths = deathsIn(decline, view);
  const losses = deaths.filter(death => sideOf(death.player) === side);
  const own = losses.filter(death => death.player === player);
  if (missed || own.length > 0 || lane === 'lost') {
    return {
      kind: 'involved',
      lane,
      missedFightSec: missed?.firstDeathSec ?? null,
      deathTimes: own.map(death => death.timeSec),
      diedFirst: losses.length > 1 && losses[0] === own[0],
    };
  }

  // What the replay lacks could hold any fault.
  if (replay.timeline.cutOffAtSec !== null) {
    return null;
  }
  const hasUntimedDeaths = untimedDeaths(view) > 0;
  if (
    hasUntimedDeaths &&
    replay.timeline.deaths.some(
      death => death.player === player && isDuring(decline, death.timeSec),
    )
  ) {
    return {kind: 'unclear'};
  }
  return {
    kind: 'survived',
    lane,
    hasUntimedDeaths,
    kills: deaths.filter(death => death.killer === player).length,
    mistakeSec:
      mistakeTimes.find(timeSec => isDuring(decline, timeSec)) ?? null,
  };
}
