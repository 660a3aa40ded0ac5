// Makes dist/ whole: the builds, and a copy of the libraries that the server loads at run time.
// The package then has no dependencies, and apps/server/package.json stays the only list of them.
import {cpSync, realpathSync, rmSync} from 'node:fs';
import {basename, join, relative} from 'node:path';
import {DIST, npm, ROOT} from './lib/npm.js';
import {BUILD_CLI, BUILD_WEB, ensure} from './lib/steps.js';

const NOT_RUN = /\.(map|d\.[cm]?ts)$/;

// `prepare` is the only hook that an install from git runs, but an install in the checkout runs it too.
const isCheckoutInstall =
  process.env.npm_command !== 'pack' &&
  realpathSync(process.env.npm_config_local_prefix ?? ROOT) === ROOT;

if (!isCheckoutInstall) {
  await ensure(BUILD_CLI, BUILD_WEB);
  rmSync(join(DIST, 'node_modules'), {recursive: true, force: true});
  for (const folder of serverLibraryFolders()) {
    cpSync(join(ROOT, folder), join(DIST, folder), {
      recursive: true,
      filter: path => basename(path) !== 'node_modules' && !NOT_RUN.test(path),
    });
  }
}

function serverLibraryFolders() {
  const args = [
    '--all',
    '--parseable',
    '--omit=dev',
    '--no-json',
    '--no-global',
  ];
  return npm(['ls', '-w', '@gma/server', ...args], {stdout: 'pipe'})
    .split('\n')
    .map(path => relative(ROOT, path.trim()))
    .filter(path => path.startsWith('node_modules') && !path.includes('@gma'));
}
