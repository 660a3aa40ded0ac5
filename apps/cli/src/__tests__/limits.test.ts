import {spawnSync} from 'node:child_process';
import {existsSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {samplePayload} from '@gma/sample-matches';
import {expect, it} from 'vitest';
import {ROOT, useGma} from './support';

const {folder} = useGma();
const game = samplePayload(99_000_416_000);
writeFileSync(join(folder, 'game.json'), JSON.stringify(game));

/** Runs a shell line in which `gma` has a 256 MB heap. */
const shell = line =>
  spawnSync(
    'sh',
    ['-c', `gma() { "$NODE" --max-old-space-size=256 "$GMA" "$@"; }; ${line}`],
    {
      cwd: folder,
      encoding: 'utf8',
      timeout: 60_000,
      env: {NODE: process.execPath, GMA: join(ROOT, 'dist/gma.js')},
    },
  );

it.skipIf(!existsSync('/dev/full')).each([
  // A limit on a file's size cuts a write short, just as a disk that fills does.
  'ulimit -f 1; gma review game.json --slot 0 --json > out',
  'ulimit -f 1; gma review game.json --slot 0 > out',
  `ulimit -f 1; gma ask game.json --slot 0 --json "${'why '.repeat(120)}" > out`,
  'gma --version > /dev/full',
  'gma review --help > /dev/full',
])('fails when the disk fills, case %#', line => {
  expect(shell(line)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^gma: the output is cut short \(E.*\)\n$/),
  });
});

it('refuses files that would fill the heap, and goes on with the batch', () => {
  const asPlayers = (count, row) =>
    `{"match_id":1,"players":[${`${row},`.repeat(count)}${row}]}`;
  writeFileSync(join(folder, 'a.json'), `[${'{},'.repeat(6_500_000)}{}]`);
  // Within the limit on values, and every one of them wrong.
  writeFileSync(join(folder, 'b.json'), asPlayers(199_000, '{}'));
  writeFileSync(join(folder, 'c.json'), asPlayers(299_000, '0'));
  writeFileSync(
    join(folder, 'd.json'),
    JSON.stringify({...game, teamfights: Array(140_000).fill({})}),
  );
  const {status, stdout, stderr} = shell('gma review . --slot 0 --json');
  expect(stderr).toContain('a.json: it holds more than the limit');
  expect(stderr).toMatch(/b\.json: .*\n.*c\.json: /);
  expect([status, stdout.includes(`"matchId":${game.match_id}`)]).toEqual([
    1,
    true,
  ]);
});
