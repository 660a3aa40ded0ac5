import {at} from '@gma/analysis';
import {
  buildKey,
  fitItemTimings,
  LEAST_GAMES,
  maxedFirst,
  skillNameOf,
  type SkillTable,
} from '@gma/analysis/fitting';
import type {RealMatch} from '../../data/realMatches';
import {fittingLobbies, type RealLobby} from '../peers/lobbies';
import {writeFitted} from '../writeFitted';
import {fitMatchups} from './fitMatchups';

/** Patch 7.37. */
const OLDEST_START = Date.UTC(2024, 7) / 1000;
/** Skill builds follow the patch, so only each hero and position's newest games count. */
const MOST_SKILL_GAMES = 200;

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
    skills: Object.fromEntries(
      Object.entries(countSkills(lobbies)).filter(([key]) => key in builds),
    ),
    positions: countPositions(lobbies),
  });
  writeFitted('matchups', fitMatchups(lobbies.map(({match}) => match)));
}

function countSkills(newestFirst: RealLobby[]): SkillTable {
  const table: SkillTable = {};
  const games = new Map<string, number>();
  for (const {match, contexts} of newestFirst) {
    contexts.forEach(({heroId, position}, player) => {
      const key = buildKey(heroId, position);
      const line = at(match.players, player);
      const first = maxedFirst(line);
      const seen = games.get(key) ?? 0;
      if (first === null || seen >= MOST_SKILL_GAMES) {
        return;
      }
      games.set(key, seen + 1);
      const counts = (table[key] ??= {});
      for (const name of line.skills.flatMap(id => skillNameOf(id) ?? [])) {
        counts[name] ??= 0;
      }
      counts[first] = (counts[first] ?? 0) + 1;
    });
  }
  return table;
}

function countPositions(lobbies: RealLobby[]): Record<string, number[]> {
  const table: Record<string, number[]> = {};
  for (const {heroId, position} of lobbies.flatMap(lobby => lobby.contexts)) {
    const games = (table[heroId] ??= [0, 0, 0, 0, 0]);
    games[position - 1] = at(games, position - 1) + 1;
  }
  return table;
}
