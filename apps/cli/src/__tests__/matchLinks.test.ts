import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {startUpstreams} from '@gma/server/stand-ins';
import {afterAll, expect, it} from 'vitest';
import {matchIdIn} from '../review/matchIdIn';
import {useGma} from './support';

const {world, data, env, close} = await startUpstreams();
afterAll(close);
const withSource = useGma(env('server'));
const withSteamOnly = useGma(env('steam'));
const parsed = world.play([1], new Date('2026-03-01'));
parsed.isParsed = true;

it.each([
  '8123456789',
  ' 8123456789\n',
  'Match ID: 8123456789',
  'https://www.dotabuff.com/matches/8123456789',
  'https://ru.dotabuff.com/matches/8123456789/builds?x=1#top',
  'dotabuff.com/matches/8123456789/',
  '<https://www.opendota.com/matches/8123456789/overview>',
  'https://api.opendota.com/api/matches/8123456789',
  'HTTPS://STRATZ.COM/matches/8123456789.',
  'https://stratz.com/en-us/match/8123456789?t=60',
])('finds the match in %j', typed => {
  expect(matchIdIn(typed)).toBe(8123456789);
});

it('takes no path for a match, and refuses other links', () => {
  expect(['8123456789.json', 'matches/8123456789', '.'].map(matchIdIn)).toEqual(
    [null, null, null],
  );
  for (const typed of [
    'https://www.dotabuff.com/players/1234/matches',
    'opendota.com/players/1234',
    'https://dotabuff.com.example.test/matches/1',
    '0',
    '76561197960265729',
  ]) {
    expect(() => matchIdIn(typed)).toThrow('it is not');
  }
});

it('reviews and asks about a fetched match just as about its file', async () => {
  const {folder, run} = withSource;
  writeFileSync(join(folder, '42'), JSON.stringify(parsed.payload()));
  const link = `https://www.dotabuff.com/matches/${parsed.id}`;
  const {status, stdout, stderr} = await run(
    'review',
    '42',
    '7',
    link,
    String(parsed.id),
    '--player',
    '1',
    '--json',
  );
  const [fromFile, ...fetched] = stdout.trim().split('\n');
  expect(fetched).toEqual([fromFile, fromFile]);
  expect([status, stderr]).toEqual([
    1,
    expect.stringMatching(/^gma: 7: .* does not have this match.*\n$/),
  ]);
  expect(data.callsTo('/matches/42')).toEqual([]);

  const ask = match => run('ask', match, '--slot', '0', 'Why did I die?');
  expect(await ask(link)).toEqual({...(await ask('42')), status: 0});
});

it("asks for a new game's replay, and gives the full review once it is parsed", async () => {
  const review = id =>
    withSource.run('review', String(id), '--slot', '0', '--json');
  const {id} = world.play([1], new Date());
  expect(await review(id)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('"depth":"scoreboard"'),
    stderr: expect.stringContaining('run this again'),
  });
  expect(await review(id)).toMatchObject({
    stdout: expect.stringContaining('"depth":"full"'),
    stderr: '',
  });
  await review(world.play([1], new Date('2026-01-01')).id);
  expect(data.callsTo('/request/')).toHaveLength(1);
});

it('names the setting when there is no source for a match', async () => {
  expect(
    await withSteamOnly.run('review', '8123456789', '--all'),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(
      /set MATCH_DATA_URL .* STEAM_API_KEY is not enough/,
    ),
  });
});
