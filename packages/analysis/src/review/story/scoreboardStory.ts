import type {Side} from '@gma/contract';
import {counted, sentences, whole} from '../../format';
import {roleName} from '../../game/roles';
import {hasAbandon, otherSide, resultFor, teamOf} from '../../match/sides';
import type {MatchPlayer} from '../../match/types';
import {at, sumBy} from '../../numbers';
import {heroOf, type PlayerView} from '../../study/playerView';

/** The gaps that a scoreboard can show. It has no times, so no moment is named. */
export function scoreboardStory(view: PlayerView): string {
  const {match, side, line, position, facts} = view;
  const result = resultFor(match, side);
  const total = (team: Side, figure: (other: MatchPlayer) => number): number =>
    sumBy(teamOf(team), player => figure(at(match.players, player)));
  const enemy = otherSide(side);
  const [kills, theirKills, deaths] = [
    total(side, other => other.kills),
    total(enemy, other => other.kills),
    total(side, other => other.deaths),
  ];
  const goldLead =
    total(side, other => other.gpm) - total(enemy, other => other.gpm);
  const rival = teamOf(enemy).find(
    player =>
      facts.positions[player] === position &&
      at(match.players, player).heroId !== 0,
  );
  return sentences(
    result === 'win'
      ? 'Without a replay, the coach cannot see whether the win was ever in danger.'
      : 'Without a replay, no turning point can be named.',
    `Your team took ${counted(kills, 'kill')} to their ${theirKills}, and earned ${whole(Math.abs(goldLead))} gold a minute ${goldLead < 0 ? 'less' : 'more'} than them.`,
    result === 'loss' &&
      kills > theirKills &&
      !hasAbandon(match) &&
      'The kills were there, so look at what your team did with them.',
    deaths > 0 &&
      `You had ${line.deaths || 'none'} of its ${counted(deaths, 'death')}.`,
    rival !== undefined &&
      `You earned ${whole(line.gpm)} gold a minute, and their ${roleName(position)}, ${heroOf(view, rival)}, ${whole(at(match.players, rival).gpm)}.`,
  );
}
