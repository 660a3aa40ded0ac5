import type {Answer, Call} from './loopback';
import {scoreboardOf, type World} from './World';

const NOT_FOUND = {status: 404, body: {error: 'Not Found'}};

/** A server that speaks the OpenDota API. It knows a player only once it was asked to refresh them. */
export function matchDataAnswers(world: World) {
  const refreshed = new Set<number>();
  return ({method, url}: Call): Answer => {
    const id = Number(/\d+/.exec(url.pathname)?.[0]);
    const number = (name: string) => Number(url.searchParams.get(name));
    const game = world.games.find(each => each.id === id);
    const isPrivate = world.privateAccounts.has(id);
    switch (`${method} ${url.pathname.replace(/\d+/, ':id')}`) {
      case 'POST /api/players/:id/refresh':
        refreshed.add(id);
        return {body: {}};
      case 'GET /api/players/:id': {
        const profile = {
          account_id: id,
          personaname: world.nameOf(id),
          avatarfull: 'https://avatars.invalid/server.jpg',
          fh_unavailable: isPrivate,
        };
        return refreshed.has(id)
          ? {body: {profile, rank_tier: world.ranks.get(id) ?? null}}
          : NOT_FOUND;
      }
      case 'GET /api/players/:id/matches': {
        const withTurbo = url.searchParams.get('significant') === '0';
        const games =
          isPrivate || !refreshed.has(id) ? [] : world.historyOf(id);
        const body = games
          .filter(each => withTurbo || !each.isTurbo)
          .slice(number('offset'))
          .slice(0, number('limit') || undefined)
          .map(each => ({
            match_id: each.id,
            start_time: each.startedAt,
            player_slot: each.seats.find(seat => seat.account_id === id)
              ?.player_slot,
            version: each.isParsed ? 22 : null,
          }));
        return {body};
      }
      case 'GET /api/matches/:id':
        return game
          ? {
              body: game.isParsed
                ? game.payload()
                : scoreboardOf(game.payload()),
            }
          : NOT_FOUND;
      case 'POST /api/request/:id':
        if (game?.hasReplay) {
          game.isParsed = true;
        }
        return {body: {job: {jobId: 1}}};
      default:
        return NOT_FOUND;
    }
  };
}
