import {chance, clock, counted, listed, sentences, whole} from '../../format';
import {atTimes, times} from '../../habits/habit';
import {totalAt} from '../../match/samples';
import {otherSide, sideOf, teamOf} from '../../match/sides';
import {at, sumBy} from '../../numbers';
import {outcomeFor} from '../../study/fights';
import {shareIn} from '../../study/fightShare';
import {LANING_ENDS_SEC} from '../../study/lanes';
import {named, takenBetween, type Objective} from '../../study/objectives';
import type {ReplayView} from '../../study/playerView';
import type {Decline} from './decline';

/** What happened while a team's chance fell, and the player's part in it. */
export interface Account extends Decline {
  /** Null where the kill log is missing. */
  tally: {kills: number; losses: number} | null;
  conceded: Objective[];
  goldLeadFrom: number;
  goldLeadTo: number;
  ownDeathTimes: number[];
  diedFirst: boolean;
  missedFightSec: number | null;
  ownKills: number;
  /** The player's lane, where the fall began during laning. */
  lane: 'won' | 'even' | 'lost' | null;
}

export function accountOf(decline: Decline, view: ReplayView): Account {
  const {replay, side, player} = view;
  const [fromSec, toSec] = [decline.from.timeSec, decline.to.timeSec];
  const deaths = replay.deaths.filter(
    death => death.timeSec > fromSec && death.timeSec <= toSec,
  );
  const losses = deaths.filter(death => sideOf(death.player) === side);
  const missed = replay.fights.find(
    fight =>
      fight.firstDeathSec > fromSec &&
      fight.firstDeathSec <= toSec &&
      outcomeFor(fight, side) === 'lost' &&
      shareIn(fight, view).presence === 'absent',
  );
  return {
    ...decline,
    tally: replay.timeline.hasLogs
      ? {kills: deaths.length - losses.length, losses: losses.length}
      : null,
    conceded: takenBetween(
      replay.objectives,
      otherSide(side),
      fromSec + 1,
      toSec,
    ).filter(({kind}) => kind !== 'ancient'),
    goldLeadFrom: goldLeadAt(view, fromSec),
    goldLeadTo: goldLeadAt(view, toSec),
    ownDeathTimes: losses
      .filter(death => death.player === player)
      .map(death => death.timeSec),
    diedFirst: losses.length > 1 && losses[0]?.player === player,
    missedFightSec: missed?.firstDeathSec ?? null,
    ownKills: deaths.filter(death => death.killer === player).length,
    lane:
      decline.pace === 'slide' &&
      fromSec < LANING_ENDS_SEC &&
      toSec >= LANING_ENDS_SEC
        ? (view.lane?.outcome ?? null)
        : null,
  };
}

export function swingInWords({from, to}: Decline): string {
  return `from ${chance(from.p)} at ${clock(from.timeSec)} to ${chance(to.p)} at ${clock(to.timeSec)}`;
}

export function eventsInWords({
  tally,
  conceded,
  goldLeadFrom,
  goldLeadTo,
  pace,
}: Account): string | false {
  const showsGold =
    goldLeadTo < goldLeadFrom - MIN_GOLD_SHIFT &&
    (pace === 'slide' || !tally || tally.losses <= tally.kills);
  const events = [
    tally !== null &&
      tally.losses > 0 &&
      `your team lost ${counted(tally.losses, 'hero', 'heroes')} for ${counted(tally.kills, 'kill').replace(/^0 kills/, 'no kills')}`,
    conceded.length > 0 && `they took ${named(conceded)}`,
    showsGold &&
      `gold earned went from ${lead(goldLeadFrom)} to ${lead(goldLeadTo)}`,
  ].filter(event => event !== false);
  return (
    events.length > 0 &&
    `In that time ${events.join(events.length > 2 || conceded.length > 1 ? '; ' : ', and ')}.`
  );
}

export function partInWords({
  tally,
  ownDeathTimes,
  diedFirst,
  missedFightSec,
  ownKills,
  lane,
}: Account): string | false {
  const laneWords =
    lane &&
    {won: 'won your lane', even: 'drew your lane', lost: 'lost your lane'}[
      lane
    ];
  if (!tally) {
    return laneWords !== null && `You ${laneWords}.`;
  }
  const deeds = [
    laneWords,
    ownDeathTimes.length > 0 &&
      `died ${diedFirst && ownDeathTimes.length === 1 ? 'first' : times(ownDeathTimes.length)} (${atTimes(ownDeathTimes).replace(/^at /, '')})`,
    missedFightSec !== null &&
      `were alive but not in the fight at ${clock(missedFightSec)}`,
  ].filter(deed => typeof deed === 'string');
  if (
    ownDeathTimes.length === 0 &&
    missedFightSec === null &&
    lane !== 'lost'
  ) {
    return sentences(
      `The replay puts none of it on you: you ${listed([...deeds, 'did not die', ...(ownKills > 0 ? [`took ${counted(ownKills, 'kill')}`] : [])])}.`,
    );
  }
  return `Your part: you ${listed(deeds)}.`;
}

const MIN_GOLD_SHIFT = 1000;

function lead(gold: number): string {
  const rounded = Math.round(Math.abs(gold) / 100) * 100;
  return rounded === 0
    ? 'level'
    : `${whole(rounded)} ${gold > 0 ? 'ahead' : 'behind'}`;
}

function goldLeadAt(
  {replay: {timeline}, side}: ReplayView,
  timeSec: number,
): number {
  const earned = (player: number): number =>
    totalAt(at(timeline.players, player).gold, timeline.sampleTimes, timeSec);
  return sumBy(teamOf(side), earned) - sumBy(teamOf(otherSide(side)), earned);
}
