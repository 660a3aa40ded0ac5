import {copyFileSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {readMatchFile} from '@gma/match-files';
import {expect, test} from 'vitest';
import {
  HAS_REAL_DATA,
  REAL_DATA_DIR,
  realMatchPath,
} from '../../../../tools/data/realMatches';
import {tempFolder} from './support/tempFolder';
import {TEST_NOW, testServer} from './support/testServer';

function writeScoreboard(folder, id, endedAt) {
  const match = {
    match_id: id,
    start_time: Date.parse(endedAt) / 1000 - 2400,
    duration: 2400,
    radiant_win: true,
    players: [0, 1, 2, 3, 4, 128, 129, 130, 131, 132].map((slot, seat) => ({
      player_slot: slot,
      account_id: seat + 1,
      personaname: 'Odd\0 \ud800name',
      hero_id: seat + 1,
      kills: 5,
      deaths: 5,
    })),
  };
  writeFileSync(join(folder, `${id}.json`), JSON.stringify(match));
}

test('a folder hides games by the clock, notices files, and skips bad ones', async () => {
  const matchesDir = tempFolder();
  writeScoreboard(matchesDir, 1, '2026-03-12T00:00:00Z');
  writeFileSync(join(matchesDir, '2.json'), '{"match_id": 2, "pla');
  const server = await testServer({matchesDir});
  const player = await server.player(1);
  expect((await player.get('/import')).private).toBe(true);
  expect(await (await server.signIn(99)).refresh()).toMatchObject({
    private: true,
  });

  await server.setClock('2026-03-12T00:00:00Z');
  expect(await player.get('/import')).toMatchObject({
    private: false,
    imported: 1,
  });
  writeScoreboard(matchesDir, 2, TEST_NOW);
  writeScoreboard(matchesDir, 3, '2026-01-01T00:00:00Z');
  await player.refresh();
  expect((await player.allMatches()).map(row => row.id)).toEqual([1, 2, 3]);
  expect((await player.review(3)).depth).toBe('scoreboard');
});

test.skipIf(!HAS_REAL_DATA)(
  'a parsed file upgrades a scoreboard review, however old (needs the real matches)',
  async () => {
    const [matchesDir, id] = [tempFolder(), 8654087914];
    const path = realMatchPath('matches', id);
    const {accountId} = readMatchFile(path).players.find(
      each => each.accountId,
    );
    const parsed = JSON.parse(gunzipSync(readFileSync(path)).toString());
    const players = parsed.players.map(
      ({gold_t, xp_t, times, ...rest}) => rest,
    );
    writeFileSync(
      join(matchesDir, 'a.json'),
      JSON.stringify({...parsed, version: null, players}),
    );
    const server = await testServer({matchesDir, now: '2030-01-01T00:00:00Z'});
    const player = await server.player(accountId);
    expect((await player.review(id)).depth).toBe('scoreboard');

    copyFileSync(path, join(matchesDir, 'b.json.gz'));
    await player.refresh();
    await server.settle();
    expect((await player.review(id)).depth).toBe('full');
  },
);

test('a missing folder is named', async () => {
  await expect(testServer({matchesDir: 'no-such-folder'})).rejects.toThrow(
    'no-such-folder',
  );
});

test.skipIf(!HAS_REAL_DATA)(
  'player 900003761 imports 116 games (needs the real matches)',
  async () => {
    const server = await testServer({
      matchesDir: join(REAL_DATA_DIR, 'matches'),
      now: '2030-01-01T00:00:00Z',
    });
    const player = await server.player(900003761);
    const rows = await player.allMatches();
    expect(rows).toHaveLength(116);
    expect(player.user).toMatchObject({bracket: 6, simulated: false});
    for (const {id} of rows) {
      await player.get(`/matches/${id}`);
    }
    expect(await player.review(rows[0].id)).toMatchObject({
      status: 'ready',
      depth: 'full',
    });
  },
);
