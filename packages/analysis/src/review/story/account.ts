import type {Mistake, Outcome} from '@gma/contract';
import {
  atTimes,
  chance,
  clock,
  counted,
  listed,
  OUTCOME_VERBS,
  score,
  sentences,
  times,
  whole,
} from '../../format';
import {byTime, totalAt} from '../../match/samples';
import {otherSide, sideOf, teamOf} from '../../match/sides';
import {at, sumBy} from '../../numbers';
import {outcomeFor, scoreFor, swingFor} from '../../study/fights';
import {shareIn} from '../../study/fightShare';
import {LANING_ENDS_SEC} from '../../study/lanes';
import {named, takenBetween, type Objective} from '../../study/objectives';
import {untimedDeaths, type ReplayView} from '../../study/playerView';
import type {Decline} from './decline';

/** What happened while a team's chance fell, and the player's part in it. */
export interface Account extends Decline {
  /** Null where the kill log is missing. */
  tally: {kills: number; losses: number} | null;
  /** The fights lost in it, costliest first. */
  lostFights: {timeSec: number; kills: number; losses: number}[];
  conceded: Objective[];
  goldLeadFrom: number;
  goldLeadTo: number;
  ownDeathTimes: number[];
  diedFirst: boolean;
  missedFightSec: number | null;
  /** A listed mistake in it that is neither a death nor that fight. */
  otherMistakeSec: number | null;
  /** Some deaths of the player's have no time, and may lie in it. */
  mayHaveDied: boolean;
  ownKills: number;
  /** The player's lane, where the fall began during laning. */
  lane: Outcome | null;
}

const MAX_FIGHTS_NAMED = 2;
const MIN_GOLD_SHIFT = 1000;

export function accountOf(
  decline: Decline,
  view: ReplayView,
  mistakes: readonly Mistake[],
): Account {
  const {replay, side, player} = view;
  const [fromSec, toSec] = [decline.from.timeSec, decline.to.timeSec];
  const deaths = replay.deaths.filter(
    death => death.timeSec > fromSec && death.timeSec <= toSec,
  );
  const losses = deaths.filter(death => sideOf(death.player) === side);
  const lost = replay.fights
    .filter(
      fight =>
        fight.lastDeathSec > fromSec &&
        fight.firstDeathSec <= toSec &&
        outcomeFor(fight, side) === 'lost',
    )
    .sort((a, b) => swingFor(a, side) - swingFor(b, side));
  const missed = lost.find(fight => shareIn(fight, view).presence === 'absent');
  return {
    pace: decline.pace,
    from: decline.from,
    to: decline.to,
    tally: replay.timeline.hasLogs
      ? {kills: deaths.length - losses.length, losses: losses.length}
      : null,
    lostFights: lost.map(fight => ({
      timeSec: fight.firstDeathSec,
      ...scoreFor(fight, side),
    })),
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
    otherMistakeSec:
      mistakes.find(
        ({timeSec, kind}) =>
          timeSec > fromSec &&
          timeSec <= toSec &&
          timeSec !== missed?.firstDeathSec &&
          !kind.startsWith('death'),
      )?.timeSec ?? null,
    mayHaveDied: untimedDeaths(view) > 0,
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
  lostFights,
  conceded,
  goldLeadFrom,
  goldLeadTo,
  pace,
}: Account): string {
  const worst = lostFights.slice(0, MAX_FIGHTS_NAMED).sort(byTime);
  const fights = listed(
    worst.map(fight => `${score(fight)} at ${clock(fight.timeSec)}`),
  );
  const isAllFights =
    !tally || tally.losses <= sumBy(worst, fight => fight.losses);
  const heroes =
    tally !== null &&
    tally.losses > 0 &&
    `${counted(tally.losses, 'hero', 'heroes')} for ${tally.kills === 0 ? 'no kills' : counted(tally.kills, 'kill')}`;
  const showsGold =
    goldLeadTo < goldLeadFrom - MIN_GOLD_SHIFT &&
    (pace === 'slide' || worst.length === 0);
  return (
    sentences(
      worst.length > 0 &&
        isAllFights &&
        `Your team lost ${worst.length > 1 ? 'fights' : 'a fight'} ${fights}.`,
      !isAllFights &&
        `Your team lost ${heroes}${worst.length > 0 ? `, with ${worst.length > 1 ? 'fights' : 'a fight'} that went ${fights}` : ''}.`,
      conceded.length > 0 && `They took ${named(conceded)}.`,
      showsGold &&
        `Gold earned went from ${lead(goldLeadFrom)} to ${lead(goldLeadTo)}.`,
    ) || `Your team lost no ${tally ? 'hero or ' : ''}building in that time.`
  );
}

export function partInWords({
  tally,
  ownDeathTimes,
  diedFirst,
  missedFightSec,
  otherMistakeSec,
  mayHaveDied,
  ownKills,
  lane,
}: Account): string | false {
  const laneWords = lane && `${OUTCOME_VERBS[lane]} your lane`;
  if (!tally) {
    return laneWords !== null && `You ${laneWords}.`;
  }
  const deeds = [
    laneWords,
    missedFightSec !== null &&
      `were alive but not in the fight at ${clock(missedFightSec)}`,
    ownDeathTimes.length > 0 &&
      `died ${ownDeathTimes.length > 1 ? `${times(ownDeathTimes.length)}, ` : diedFirst ? 'first, ' : ''}${atTimes(ownDeathTimes)}`,
  ].filter(deed => typeof deed === 'string');
  if (
    ownDeathTimes.length === 0 &&
    missedFightSec === null &&
    lane !== 'lost'
  ) {
    const kills = ownKills > 0 ? [`took ${counted(ownKills, 'kill')}`] : [];
    const part = listed([
      ...deeds,
      mayHaveDied ? 'had no recorded death' : 'did not die',
      ...kills,
    ]);
    return otherMistakeSec === null
      ? `The replay shows no fault of yours in it: you ${part}.`
      : `You ${part}, but see the mistake at ${clock(otherMistakeSec)}.`;
  }
  return `Your part: you ${listed(deeds)}.`;
}

export function lead(gold: number): string {
  const rounded = Math.round(Math.abs(gold) / 100) * 100;
  return rounded === 0
    ? 'level'
    : `${whole(rounded)} ${gold > 0 ? 'ahead' : 'behind'}`;
}

export function goldLeadAt(
  {replay: {timeline}, side}: ReplayView,
  timeSec: number,
): number {
  const earned = (player: number): number =>
    totalAt(at(timeline.players, player).gold, timeline.sampleTimes, timeSec);
  return sumBy(teamOf(side), earned) - sumBy(teamOf(otherSide(side)), earned);
}
