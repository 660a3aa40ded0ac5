import type {ProEntity} from '@gma/contract';
import uniqBy from 'lodash/uniqBy.js';
import {z} from 'zod';
import {DAY_MS, HOUR_MS, SECOND_MS} from '../../core/clock';
import {UpstreamName, type Upstream} from '../../core/upstream';
import {UpstreamCache, someRows} from '../meta/UpstreamCache';
import {sampleLeagues, samplePlayers, sampleTeams} from './samples';

const EVERY_MS = 6 * HOUR_MS;
const MOST_TEAMS = 50;
/** The ratings keep teams that broke up years ago. */
const ACTIVE_SEC = (90 * DAY_MS) / SECOND_MS;

const UnixSec = z
  .int()
  .min(0)
  .max(2 ** 32);
const LeagueRow = z.object({leagueid: z.int(), tier: z.string()});
const ProMatchRow = z.object({
  leagueid: z.int(),
  league_name: UpstreamName,
  start_time: UnixSec,
});
const TeamRow = z.object({
  team_id: z.int(),
  name: UpstreamName,
  rating: z.number(),
  wins: z.int(),
  losses: z.int(),
  last_match_time: UnixSec,
  logo_url: z
    .url({protocol: /^https$/})
    .nullable()
    .catch(null),
});
const PlayerRow = z.object({
  name: UpstreamName,
  team_id: z.int(),
  is_pro: z.boolean().nullish(),
  country_code: z.string().length(2).toUpperCase().nullable().catch(null),
});

/** `/leagues` is every league ever, undated, so the newest games say which are running. */
export const leaguesCache = new UpstreamCache<ProEntity[]>({
  name: 'leagues',
  everyMs: EVERY_MS,
  sample: sampleLeagues,
  async fetch(upstream) {
    const played = await list(upstream, '/proMatches', ProMatchRow);
    const leagues = await list(upstream, '/leagues', LeagueRow);
    const tiers = new Map(leagues.map(row => [row.leagueid, row.tier]));
    const newestFirst = played.toSorted((a, b) => b.start_time - a.start_time);
    return uniqBy(newestFirst, game => game.leagueid)
      .filter(game => tiers.get(game.leagueid) !== 'excluded')
      .map(({leagueid, league_name, start_time}) => ({
        id: String(leagueid),
        kind: 'league',
        name: league_name,
        data: {
          isPremium: tiers.get(leagueid) === 'premium',
          recentGames: played.filter(game => game.leagueid === leagueid).length,
          lastPlayedAt: new Date(start_time * SECOND_MS).toISOString(),
        },
      }));
  },
});

export const teamsCache = new UpstreamCache<ProEntity[]>({
  name: 'teams',
  everyMs: EVERY_MS,
  sample: sampleTeams,
  fetch: async upstream =>
    (await activeTeams(upstream)).map(team => ({
      id: String(team.team_id),
      kind: 'team',
      name: team.name,
      data: {
        rating: Math.round(team.rating),
        wins: team.wins,
        losses: team.losses,
        logoUrl: team.logo_url,
      },
    })),
});

/** The rosters of the listed teams. No account ID is kept: a pro can be a user who deletes their data. */
export const playersCache = new UpstreamCache<ProEntity[]>({
  name: 'players',
  everyMs: EVERY_MS,
  sample: samplePlayers,
  async fetch(upstream) {
    const teams = await activeTeams(upstream);
    const players = await list(upstream, '/proPlayers', PlayerRow);
    return teams.flatMap(team => {
      const listed = players.filter(player => player.team_id === team.team_id);
      // Coaches and former players keep a team's ID, so a registered roster goes first.
      const registered = listed.filter(player => player.is_pro);
      return (registered.length > 0 ? registered : listed).map(
        (player, index) => ({
          id: `${team.team_id}-${index}`,
          kind: 'player',
          name: player.name,
          data: {team: team.name, countryCode: player.country_code},
        }),
      );
    });
  },
});

function list<Row extends z.ZodType>(
  upstream: Upstream,
  path: string,
  row: Row,
): Promise<z.output<Row>[]> {
  return upstream.get(path, {
    schema: someRows(row),
    urgency: 'poll',
    isLongList: true,
  });
}

async function activeTeams(
  upstream: Upstream,
): Promise<z.output<typeof TeamRow>[]> {
  const teams = await list(upstream, '/teams', TeamRow);
  const newest = Math.max(...teams.map(team => team.last_match_time));
  const latestFirst = teams
    .filter(team => team.last_match_time > newest - ACTIVE_SEC)
    .sort((a, b) => b.last_match_time - a.last_match_time);
  // A team that registers again keeps its name under a new ID.
  return uniqBy(latestFirst, team => team.name.toLowerCase())
    .sort((a, b) => b.rating - a.rating)
    .slice(0, MOST_TEAMS);
}
