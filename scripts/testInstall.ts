// Installs the package into empty folders, from a tarball and from git (the last commit), and uses it there.
import assert from 'node:assert/strict';
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {ReviewContent} from '@gma/contract';
import {at} from '@gma/analysis';
import {
  SAMPLE_PLAYERS,
  sampleHistory,
  samplePayload,
} from '@gma/sample-matches';
import {announcedUrl} from '../tools/announcedUrl';
import {clientOf} from '../tools/client';
import {npm, ROOT} from './lib/npm.js';

const GMA = 'node_modules/.bin/gma';
const SERVE_TIMEOUT_MS = 120_000;
const {accountId} = at(SAMPLE_PLAYERS, 0);

const scratch = mkdtempSync(join(tmpdir(), 'gma-install-'));
process.on('exit', () => rmSync(scratch, {recursive: true, force: true}));

npm(['pack', '--pack-destination', scratch], {stdout: 'pipe'});
const sources = {
  tarball: join(scratch, at(readdirSync(scratch), 0)),
  git: `git+${pathToFileURL(ROOT).href}`,
};
for (const [name, source] of Object.entries(sources)) {
  const folder = join(scratch, name);
  mkdirSync(folder);
  npm(['install', '--prefix', folder, source], {cwd: folder});
  assert(!existsSync(join(folder, 'node_modules/react-native')));
  checkReview(folder);
  await checkServe(folder);
  console.log(`Installed from ${name}: gma review and gma serve work.`);
}

function checkReview(cwd: string): void {
  const {matchId} = at(sampleHistory(accountId, Date.now() / 1000), 0);
  writeFileSync(
    join(cwd, 'match.json'),
    JSON.stringify(samplePayload(matchId)),
  );
  const review = (...args: string[]): string =>
    execFileSync(GMA, ['review', 'match.json', '--slot', '0', ...args], {
      cwd,
      encoding: 'utf8',
    });
  assert.equal(
    ReviewContent.parse(JSON.parse(review('--json'))).matchId,
    matchId,
  );
  assert.match(review(), /The habit to fix/);
}

async function checkServe(cwd: string): Promise<void> {
  const server = spawn(GMA, ['serve', '--port', '0'], {
    cwd,
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: SERVE_TIMEOUT_MS,
  });
  const exited = once(server, 'exit');
  try {
    const url = await announcedUrl(server.stdout);
    const page = await textAt(url, '/');
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(page) ?? [];
    assert(script, 'The page loads no script');
    assert.doesNotMatch(await textAt(url, script), /^<!doctype/i);
    await clientOf(url).signIn(accountId);
  } finally {
    server.kill();
  }
  assert.deepEqual(await exited, [0, null]);
}

async function textAt(origin: string, path: string): Promise<string> {
  const response = await fetch(new URL(path, origin));
  assert(response.ok, `${path} answered ${response.status}`);
  return response.text();
}
