import type {Side} from '@gma/contract';

import {hasAbandon, otherSide, resultFor, teamOf} from '../../match/sides';
import type {MatchPlayer} from '../../match/types';
import {at, sumBy} from '../../numbers';
import {type PlayerView} from '../../study/playerView';

export interface ScoreboardStory {
  kind: 'scoreboard';
  kills: number;
  theirKills: number;
  teamDeaths: number;
  ownDeaths: number;
  ownGpm: number;
  /** The team's gold a minute, less theirs. */
  gpmLead: number;
  /** A fair game, lost with more kills than the winners. */
  lostAheadOnKills: boolean;
  /** The enemy of the same position. */
  rival: {player: number; gpm: number} | null;
}

/** The gaps that a scoreboard can show. It has no times, so no moment is named. */
export function scoreboardStory(view: PlayerView): ScoreboardStory {
  const {match, side, line, position, facts} = view;
  const result = resultFor(match, side);
  const total = (team: Side, figure: (other: MatchPlayer) => number): number =>
    sumBy(teamOf(team), player => figure(at(match.players, player)));
  const enemy = otherSide(side);
  const [kills, theirKills, teamDeaths] = [
    total(side, other => other.kills),
    total(enemy, other => other.kills),
    total(side, other => other.deaths),
  ];
  const gpmLead =
    total(side, other => other.gpm) - total(enemy, other => other.gpm);
  const rival = teamOf(enemy).find(
    player =>
      facts.positions[player] === position &&
      at(match.players, player).heroId !== 0,
  );
  return {
    kind: 'scoreboard',
    kills,
    theirKills,
    teamDeaths,
    ownDeaths: line.deaths,
    ownGpm: line.gpm,
    gpmLead,
    lostAheadOnKills:
      result === 'loss' && kills > theirKills && !hasAbandon(match),
    rival:
      rival === undefined
        ? null
        : {player: rival, gpm: at(match.players, rival).gpm},
  };
}
