import type {Answer, Call} from './loopback';
import {ANONYMOUS, scoreboardOf, type Game, type World} from './World';

export const STEAM_KEY = 'C0FFEE00C0FFEE00C0FFEE00C0FFEE00';
export const STEAM_ID_BASE = 76561197960265728n;
const HISTORY_CAP = 500;

/** Steam's Web API. */
export function steamAnswer(world: World, {url}: Call): Answer {
  const number = (name: string) => Number(url.searchParams.get(name));
  if (url.searchParams.get('key') !== STEAM_KEY) {
    return {status: 403, body: '<html>Forbidden</html>'};
  }
  const count = Math.min(number('matches_requested') || 100, 100);
  switch (url.pathname) {
    case '/IDOTA2Match_570/GetMatchHistory/V001': {
      const accountId = number('account_id');
      if (world.privateAccounts.has(accountId)) {
        return {body: {result: {status: 15}}};
      }
      const all = accountId
        ? world.historyOf(accountId).slice(0, HISTORY_CAP)
        : world.games.slice(-1);
      const rest = all.filter(
        game => game.id <= (number('start_at_match_id') || Infinity),
      );
      const matches = rest.slice(0, count).map(game => ({
        match_id: game.id,
        match_seq_num: game.seq,
        start_time: game.startedAt,
        players: game.seats.map(({account_id, player_slot}) => ({
          account_id: shown(world, account_id),
          player_slot,
        })),
      }));
      const results_remaining = rest.length - matches.length;
      return {body: {result: {status: 1, results_remaining, matches}}};
    }
    case '/IDOTA2Match_570/GetMatchHistoryBySequenceNum/V001': {
      const from = number('start_at_match_seq_num') - 1;
      const matches = world.games
        .slice(from, from + count)
        .filter(game => !game.isHidden)
        .map(game => inSteamShape(world, game));
      return {body: {result: {status: 1, matches}}};
    }
    case '/ISteamUser/GetPlayerSummaries/v0002': {
      const steamid = url.searchParams.get('steamids') ?? '';
      const personaname = world.nameOf(Number(BigInt(steamid) - STEAM_ID_BASE));
      const avatarfull = 'https://avatars.invalid/steam.jpg';
      return {
        body: {response: {players: [{steamid, personaname, avatarfull}]}},
      };
    }
    default:
      return {status: 500, body: {}};
  }
}

function shown(world: World, accountId = ANONYMOUS) {
  return world.privateAccounts.has(accountId) ? ANONYMOUS : accountId;
}

function inSteamShape(world: World, game: Game) {
  const {players, ...match} = scoreboardOf(game.payload());
  return {
    ...match,
    match_seq_num: game.seq,
    players: players.map(({ability_upgrades_arr, ...player}) => ({
      ...player,
      account_id: shown(world, player.account_id),
      ability_upgrades: ability_upgrades_arr?.map((ability: number) => ({
        ability,
      })),
    })),
  };
}
