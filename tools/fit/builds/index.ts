import {at} from '@gma/analysis';
import {fitItemTimings, LEAST_GAMES} from '@gma/analysis/fitting';
import type {RealMatch} from '../../data/realMatches';
import {fittingLobbies, type RealLobby} from '../peers/lobbies';
import {writeFitted} from '../writeFitted';
import {fitChoices} from './fitChoices';
import {fitMatchups} from './fitMatchups';
import {fitOpenings} from './fitOpenings';

/** Patch 7.37. */
const OLDEST_START = Date.UTC(2024, 7) / 1000;

export function buildLobbies(real: RealMatch[]): RealLobby[] {
  return fittingLobbies(real)
    .filter(({match}) => match.startedAt >= OLDEST_START)
    .sort((a, b) => b.match.startedAt - a.match.startedAt);
}

export function fitBuilds(real: RealMatch[]): void {
  const lobbies = buildLobbies(real);
  const timings = fitItemTimings(lobbies);
  const builds = Object.fromEntries(
    Object.entries(timings.builds).filter(
      ([, build]) => build && build.games >= LEAST_GAMES,
    ),
  );
  writeFitted('builds', {
    itemTimings: {...timings, builds},
    ...fitChoices(lobbies),
    openings: fitOpenings(lobbies),
    positions: countPositions(lobbies),
  });
  writeFitted('matchups', fitMatchups(lobbies.map(({match}) => match)));
}

function countPositions(lobbies: RealLobby[]): Record<string, number[]> {
  const table: Record<string, number[]> = {};
  for (const {heroId, position} of lobbies.flatMap(lobby => lobby.contexts)) {
    const games = (table[heroId] ??= [0, 0, 0, 0, 0]);
    games[position - 1] = at(games, position - 1) + 1;
  }
  return table;
}
