import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {describe, expect, test} from 'vitest';
import {HAS_REAL_DATA, REAL_DATA_DIR} from '../../../../tools/data/realMatches';
import {sourcedServer} from './support/sourcedServer';

const file = (path: string) => readFileSync(join(REAL_DATA_DIR, path));
const served = (path: string) => () => ({body: String(file(path))});

describe.skipIf(!HAS_REAL_DATA)(
  'real replies (skipped without the real data)',
  () => {
    test("Steam's history, scoreboard, match stream and profile", async () => {
      const {steam, ctx} = await sourcedServer('steam');
      const {source} = ctx();
      steam.fault = served('samples/steam/GetMatchHistory.json');
      const page = await source.history(4000000002, null, 'waiting');
      expect([page.games.length, page.nextCursor]).toEqual([7, null]);
      expect(page.games[0]).toMatchObject({
        matchId: 346632222,
        locator: '315871431',
        slot: 1,
      });

      steam.fault = served('samples/steam/GetMatchHistoryBySequenceNum.json');
      const [game] = (await source.stream.page(1)).games;
      expect(game.accountIds).toContain(4000000037);
      const match = await source.match(
        {matchId: game.read().id, locator: '1'},
        'waiting',
      );
      expect(match.players[0]).toMatchObject({heroId: 108, kills: 9, gpm: 728});
      expect(
        await source.match({matchId: 5, locator: '1'}, 'waiting'),
      ).toBeNull();

      steam.fault = served('samples/steam/GetPlayerSummaries.json');
      expect(await source.profile(4000000047, 'waiting')).toMatchObject({
        name: 'Player 47',
      });
    });

    test("the match-data server's profile, and every page of 9,793 games", async () => {
      const {data, ctx} = await sourcedServer('server');
      const {source} = ctx();
      data.fault = served('samples/opendota/player.json');
      expect(await source.profile(4000000148, 'waiting')).toMatchObject({
        name: 'Player 148',
        bracket: 8,
      });

      const rows = JSON.parse(
        String(gunzipSync(file('players/900000752/matches.json.gz'))),
      );
      data.fault = ({url: {searchParams}}) =>
        searchParams.has('offset')
          ? {
              body: rows
                .slice(searchParams.get('offset'))
                .slice(0, searchParams.get('limit')),
            }
          : undefined;
      const ids = [];
      let cursor = null;
      do {
        const page = await source.history(900000752, cursor, 'backfill');
        ids.push(...page.games.map(game => game.matchId));
        cursor = page.nextCursor;
      } while (cursor);
      expect(ids).toHaveLength(9793);
      expect(ids).toEqual(rows.map(row => row.match_id));
    });
  },
);
