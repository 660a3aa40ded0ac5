import {incomeScale, LANING_ENDS_SEC} from '../game/mechanics';
import {totalAt} from '../match/samples';
import {otherSide, teamOf} from '../match/sides';
import {at, clamp, maxBy, sumBy} from '../numbers';
import {laneResultOf} from '../study/lanes';
import {takenBetween} from '../study/objectives';
import {teamLeadAt, type Replay} from '../study/replay';
import {chanceOfGold} from '../winProbability';
import type {
  CauseSearch,
  LaneCause,
  RichHeroCause,
  UnusedLeadCause,
} from './cause';
import {highestAfter} from './chances';
import {rivalOf} from './scoreboard';

const BROKEN_LANE_GOLD = 800;
/** In choosing the hero who mattered, a kill counts for this much gold beyond its bounty. */
const GOLD_PER_KILL = 350;
/** So much of a hero's own gold counts too, since a rich core does more than a rich support. */
const OWN_GOLD_SHARE = 0.5;
/** The rest of a hero's lead was won in the fights, which are causes of their own. */
const RICH_HERO_SHARE = 0.8;
const LEAD_CHECKS_SEC = [20, 25, 30, 35, 40, 50].map(minute => 60 * minute);
const NEARLY_ALL = 0.75;
const RICH_GOLD = 1500;
const MANY_KILLS = 5;
const WELL_AHEAD = 0.75;
const UNUSED_MINUTES = 6;
/** Nobody is expected to take barracks before this. */
const FIRST_SIEGE_MINUTE = 18;
const MIN_UNUSED_GOLD = 4000;

function goldAt({timeline}: Replay, player: number, timeSec: number): number {
  const {gold} = at(timeline.players, player);
  return totalAt(gold, timeline.sampleTimes, timeSec);
}

/** The points that a gold lead was worth: all of them, unless the other team got ahead afterwards. */
function goldWeight(
  search: CauseSearch,
  gold: number,
  timeSec: number,
): number {
  const kept = clamp((0.85 - highestAfter(search, timeSec)) / 0.35, 0.3, 1);
  return 100 * kept * chanceOfGold(gold, timeSec, search.match.queue);
}

/** The lane that `side` won by the most. */
export function brokenLaneOf(search: CauseSearch): LaneCause | null {
  const {match, replay, side, untilSec} = search;
  const seen = new Set<string | null>();
  const won = teamOf(side).flatMap(player => {
    const {lane} = at(replay.timeline.players, player);
    const result =
      !seen.has(lane) && laneResultOf(match, replay.timeline, player);
    seen.add(lane);
    return result && result.outcome === 'won' ? {player, ...result} : [];
  });
  const best = maxBy(won, ({goldLead}) => goldLead);
  if (
    !best ||
    untilSec < LANING_ENDS_SEC ||
    best.goldLead < BROKEN_LANE_GOLD * incomeScale(match.queue)
  ) {
    return null;
  }
  const richestFirst = (players: number[]): number[] =>
    players.toSorted(
      (a, b) =>
        goldAt(replay, b, LANING_ENDS_SEC) - goldAt(replay, a, LANING_ENDS_SEC),
    );
  const players = richestFirst([best.player, ...best.partners]);
  // A lane won while the others were lost by as much explains less.
  const gold = Math.max(best.goldLead / 2, teamLeadAt(search, LANING_ENDS_SEC));
  return {
    kind: 'lane',
    side,
    timeSec: LANING_ENDS_SEC,
    players,
    lane: best.lane,
    losers: richestFirst(best.opponents),
    goldLead: best.goldLead,
    comparesCores: best.compares === 'cores',
    kills: replay.deaths.filter(
      ({timeSec, player, killer}) =>
        timeSec >= 0 &&
        timeSec <= LANING_ENDS_SEC &&
        best.opponents.includes(player) &&
        players.some(winner => winner === killer),
    ).length,
    lanesWon: won.length,
    weight: goldWeight(search, gold, LANING_ENDS_SEC),
  };
}

/** The hero of `side` who had the most gold and kills over their opposite number by `bySec`, as of when that lead first told. A `star` is taken instead, even if their lead came later. */
export function richHeroOf(
  search: CauseSearch,
  bySec: number,
  star?: number,
): RichHeroCause | null {
  const {match, replay, side} = search;
  const lastSec = 60 * Math.floor(bySec / 60);
  const scale = incomeScale(match.queue);
  if (star !== undefined) {
    const leads = [lastSec, ...LEAD_CHECKS_SEC]
      .filter(
        timeSec => timeSec <= Math.min(search.untilSec, match.durationSec),
      )
      .sort((a, b) => a - b)
      .flatMap(timeSec => leadOf(search, star, timeSec) ?? []);
    return (
      leads.find(
        ({victims, goldLead}) =>
          victims.length >= MANY_KILLS && goldLead >= RICH_GOLD * scale,
      ) ??
      leads[0] ??
      null
    );
  }
  const last = maxBy(
    teamOf(side).flatMap(player => leadOf(search, player, lastSec) ?? []),
    lead =>
      edgeOf(lead, scale) +
      OWN_GOLD_SHARE * goldAt(replay, at(lead.players, 0), lastSec) +
      (GOLD_PER_KILL / 2) * scale * (lead.final.kills - lead.final.deaths),
  );
  if (!last) {
    return null;
  }
  const leads = [
    ...LEAD_CHECKS_SEC.filter(timeSec => timeSec < lastSec).flatMap(
      timeSec => leadOf(search, at(last.players, 0), timeSec) ?? [],
    ),
    last,
  ];
  const most = Math.max(...leads.map(lead => lead.weight));
  return leads.find(lead => lead.weight >= NEARLY_ALL * most) ?? last;
}

/** Null where the hero did not stand out. */
function leadOf(
  search: CauseSearch,
  player: number,
  timeSec: number,
): RichHeroCause | null {
  const {match, replay, positions, side} = search;
  const rival = rivalOf(match, positions, player);
  if (rival === undefined) {
    return null;
  }
  const scale = incomeScale(match.queue);
  const goldLead =
    goldAt(replay, player, timeSec) - goldAt(replay, rival, timeSec);
  const victims = replay.deaths
    .filter(death => death.killer === player && death.timeSec <= timeSec)
    .map(death => death.player);
  if (goldLead < (victims.length >= MANY_KILLS ? 0 : RICH_GOLD * scale)) {
    return null;
  }
  const {players, sampleTimes} = replay.timeline;
  const {kills, deaths} = at(match.players, player);
  const edge = edgeOf({goldLead, victims}, scale);
  return {
    kind: 'rich_hero',
    side,
    timeSec,
    players: [player],
    rival,
    goldLead,
    lastHits: totalAt(at(players, player).lastHits, sampleTimes, timeSec),
    victims,
    final: {kills, deaths},
    weight: RICH_HERO_SHARE * goldWeight(search, edge, timeSec),
  };
}

function edgeOf(
  {goldLead, victims}: Pick<RichHeroCause, 'goldLead' | 'victims'>,
  scale: number,
): number {
  return goldLead + GOLD_PER_KILL * scale * victims.length;
}

/** The other team's last long stretch well ahead, where it ended with no barracks taken. */
export function unusedLeadOf(search: CauseSearch): UnusedLeadCause | null {
  const {match, replay, side, chances} = search;
  const leaders = {match, replay, side: otherSide(side)};
  const last = chances.findLastIndex(chance => chance >= WELL_AHEAD);
  const first = Math.max(
    FIRST_SIEGE_MINUTE,
    chances.findLastIndex(
      (chance, minute) => minute < last && chance < WELL_AHEAD,
    ) + 1,
  );
  const [timeSec, untilSec] = [60 * first, 60 * last];
  if (
    last - first < UNUSED_MINUTES ||
    takenBetween(replay.objectives, leaders.side, 0, untilSec + 60).some(
      ({kind}) => kind === 'barracks',
    )
  ) {
    return null;
  }
  const stretch = chances.slice(first, last + 1);
  const goldLead = Math.max(
    ...stretch.map((_, index) => teamLeadAt(leaders, timeSec + 60 * index)),
  );
  const richest = maxBy(teamOf(leaders.side), player =>
    goldAt(replay, player, untilSec),
  );
  return goldLead < MIN_UNUSED_GOLD || richest === undefined
    ? null
    : {
        kind: 'unused_lead',
        side,
        timeSec,
        untilSec,
        players: [richest],
        chance: Math.max(...stretch),
        goldLead,
        weight: (60 * sumBy(stretch, chance => chance - 0.5)) / stretch.length,
      };
}
