import {at} from '@gma/analysis';
import {
  SAMPLE_PLAYERS,
  sampleHistory,
  samplePayload,
  type SamplePayload,
} from '@gma/sample-matches';

export const ANONYMOUS = 4294967295;
const MARCH_2026_SEC = 1_773_000_000;

export const PATTERNS = sampleHistory(
  at(SAMPLE_PLAYERS, 0).accountId,
  MARCH_2026_SEC,
)
  .slice(0, 8)
  .flatMap(game => samplePayload(game.matchId) ?? [])
  .filter(payload => payload.objectives);

export interface Game {
  id: number;
  seq: number;
  startedAt: number;
  seats: {account_id?: number; player_slot: number}[];
  isTurbo: boolean;
  /** Valve leaves high-rank games out of the match stream, but they keep their numbers. */
  isHidden: boolean;
  isParsed: boolean;
  /** A parse request succeeds only while there is one. */
  hasReplay: boolean;
  /** In OpenDota's shape, with all that a parse would give. */
  payload(): SamplePayload;
}

/** The games and accounts that the stand-ins for Steam and the match-data server both tell of. */
export class World {
  readonly games: Game[] = [];
  readonly privateAccounts = new Set<number>();
  readonly ranks = new Map<number, number>();
  readonly names = new Map<number, string>();

  /** Adds a simulated game. The accounts take the first seats. */
  play(
    accounts: number[],
    endedAt: Date,
    change: Record<string, unknown> = {},
  ) {
    const pattern = at(PATTERNS, this.games.length % PATTERNS.length);
    const start_time = Math.floor(+endedAt / 1000) - Number(pattern.duration);
    return this.add({
      ...pattern,
      // As on Steam, IDs grow with the start.
      match_id: start_time * 5 + (this.games.length % 5),
      start_time,
      players: pattern.players.map((player, seat) => ({
        ...player,
        account_id: accounts[seat],
        personaname: undefined,
      })),
      ...change,
    });
  }

  /** One game a day up to `until`, newest first. */
  playHistory(accounts: number[], count: number, until: Date) {
    return Array.from({length: count}, (_, index) =>
      this.play(accounts, new Date(+until - (count - 1 - index) * 86_400_000)),
    ).reverse();
  }

  /** Adds a match file's content. */
  add(payload: SamplePayload) {
    const game: Game = {
      id: payload.match_id,
      seq: this.games.length + 1,
      startedAt: Number(payload.start_time),
      seats: payload.players as Game['seats'],
      isTurbo: payload.game_mode === 23,
      isHidden: false,
      isParsed: false,
      hasReplay: true,
      payload: () => payload,
    };
    this.games.push(game);
    return game;
  }

  historyOf(accountId: number) {
    return this.games
      .filter(game => game.seats.some(seat => seat.account_id === accountId))
      .sort((a, b) => b.id - a.id);
  }

  nameOf(accountId: number) {
    return this.names.get(accountId) ?? `Name ${accountId}`;
  }
}

const MATCH_FIELDS =
  /^(match_id|start_time|duration|radiant_win|game_mode|lobby_type)$/;
const PLAYER_FIELDS =
  /^(account_id|player_slot|hero_id|leaver_status|level|kills|deaths|assists|last_hits|denies|(gold|xp)_per_min|net_worth|(hero|tower)_damage|hero_healing|(item|backpack)_\d|aghanims_\w+|ability_upgrades_arr)$/;

const only = (fields: RegExp, from: object) =>
  Object.fromEntries(
    Object.entries(from).filter(([name]) => fields.test(name)),
  );

/** What is known of a match before its replay is parsed. */
export function scoreboardOf(payload: SamplePayload) {
  return {
    ...only(MATCH_FIELDS, payload),
    players: payload.players.map(player => only(PLAYER_FIELDS, player)),
  };
}
