import {
  chance,
  clock,
  counted,
  listed,
  score,
  sentences,
  whole,
} from '../../format';
import type {ConfirmedDeath} from '../../match/confirmedDeaths';
import {totalAt} from '../../match/samples';
import {otherSide, sideOf, teamOf} from '../../match/sides';
import {at, sumBy} from '../../numbers';
import {
  outcomeFor,
  scoreFor,
  swingFor,
  type StudiedFight,
} from '../../study/fights';
import {named, takenBetween} from '../../study/objectives';
import type {TeamView} from '../../study/replay';
import type {Decline} from './decline';

/** What happened while a team's chance fell. */
export interface Account {
  decline: Decline;
  /** Of both teams. */
  deaths: ConfirmedDeath[];
  /** Costliest first. */
  lostFights: StudiedFight[];
}

const MAX_FIGHTS_NAMED = 2;
const MIN_GOLD_SHIFT = 1000;

export function accountOf(decline: Decline, {replay, side}: TeamView): Account {
  const [fromSec, toSec] = [decline.from.timeSec, decline.to.timeSec];
  return {
    decline,
    deaths: replay.deaths.filter(
      death => death.timeSec > fromSec && death.timeSec <= toSec,
    ),
    lostFights: replay.fights
      .filter(
        fight =>
          fight.lastDeathSec > fromSec &&
          fight.firstDeathSec <= toSec &&
          outcomeFor(fight, side) === 'lost',
      )
      .sort((a, b) => swingFor(a, side) - swingFor(b, side)),
  };
}

export function swingInWords({from, to}: Decline): string {
  return `from ${chance(from.p)} at ${clock(from.timeSec)} to ${chance(to.p)} at ${clock(to.timeSec)}`;
}

export function eventsInWords(
  {decline: {pace, from, to}, deaths, lostFights}: Account,
  team: TeamView,
): string {
  const {replay, side} = team;
  const worst = lostFights
    .slice(0, MAX_FIGHTS_NAMED)
    .sort((a, b) => a.firstDeathSec - b.firstDeathSec);
  const fights = worst.length > 1 ? 'fights' : 'a fight';
  const scores = listed(
    worst.map(
      fight =>
        `${score(scoreFor(fight, side))} at ${clock(fight.firstDeathSec)}`,
    ),
  );
  const losses = deaths.filter(death => sideOf(death.player) === side).length;
  const kills = deaths.length - losses;
  const conceded = takenBetween(
    replay.objectives,
    otherSide(side),
    from.timeSec + 1,
    to.timeSec,
  ).filter(({kind}) => kind !== 'ancient');
  const [goldFrom, goldTo] = [
    teamLeadAt(team, from.timeSec),
    teamLeadAt(team, to.timeSec),
  ];
  return (
    sentences(
      losses > sumBy(worst, fight => fight.losses[side])
        ? `Your team lost ${counted(losses, 'hero', 'heroes')} for ${kills === 0 ? 'no kills' : counted(kills, 'kill')}${scores && `, with ${fights} that went ${scores}`}.`
        : scores && `Your team lost ${fights} ${scores}.`,
      conceded.length > 0 && `They took ${named(conceded)}.`,
      goldTo < goldFrom - MIN_GOLD_SHIFT &&
        (pace === 'slide' || worst.length === 0) &&
        `Gold earned went from ${lead(goldFrom)} to ${lead(goldTo)}.`,
    ) ||
    `Your team lost no ${replay.timeline.hasLogs ? 'hero or ' : ''}building in that time.`
  );
}

export function lead(gold: number): string {
  const rounded = Math.round(Math.abs(gold) / 100) * 100;
  return rounded === 0
    ? 'level'
    : `${whole(rounded)} ${gold > 0 ? 'ahead' : 'behind'}`;
}

export function teamLeadAt(
  {replay: {timeline}, side}: TeamView,
  timeSec: number,
  total: 'gold' | 'xp' = 'gold',
): number {
  const earned = (player: number): number =>
    totalAt(at(timeline.players, player)[total], timeline.sampleTimes, timeSec);
  return sumBy(teamOf(side), earned) - sumBy(teamOf(otherSide(side)), earned);
}
