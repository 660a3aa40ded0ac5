import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {exclusively} from './exclusively.js';
import {DIST, npm, ROOT, TO_STDERR} from './npm.js';

/** @typedef {{notice: string, isDone: () => boolean, run: () => Promise<void>}} Step */

const NOT_SOURCE =
  /^(\..*|node_modules|__tests__|android|ios|.*\.tsbuildinfo)$/;

const INSTALLED = 'node_modules/.package-lock.json';

/** @type {Step} */
const INSTALL = {
  notice: 'Installing dependencies',
  isDone() {
    if (!existsSync(join(ROOT, INSTALLED))) {
      return false;
    }
    const installed = packagesIn(INSTALLED);
    return Object.entries(packagesIn('package-lock.json')).every(
      ([path, {version, optional}]) =>
        path === '' || optional || installed[path]?.version === version,
    );
  },
  async run() {
    npm(['ci', '--include=dev'], {stdout: TO_STDERR});
  },
};

export const BUILD_CLI = buildStep(
  'Building gma',
  'gma.js',
  [
    'apps/cli',
    'apps/companion',
    'apps/server',
    'packages',
    'scripts',
    'package.json',
  ],
  async () => (await import('./bundleCli.js')).bundleCli(),
);

export const BUILD_WEB = buildStep(
  'Building the web app',
  'web/index.html',
  ['apps/mobile', 'packages/contract'],
  async () => {
    // The build needs nothing from Expo's servers.
    Object.assign(process.env, {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'});
    npm(['run', 'build:web', '-w', '@gma/mobile'], {stdout: TO_STDERR});
  },
);

/**
 * Makes those of the builds that are stale, in order, installing first if need be.
 * @param {Step[]} builds
 */
export async function ensure(...builds) {
  for (const build of builds) {
    // Every `gma` in a checkout passes here. A fresh build vouches for the install, which is slower to check.
    if (!build.isDone()) {
      await exclusively(async () => {
        for (const step of [INSTALL, build]) {
          if (!step.isDone()) {
            console.error(`${step.notice}...`);
            await step.run();
          }
        }
      });
    }
  }
}

/**
 * @param {string} notice
 * @param {string} output a file in dist/ that the build leaves
 * @param {string[]} sources
 * @param {() => Promise<void>} build
 * @returns {Step}
 */
function buildStep(notice, output, sources, build) {
  const stamp = join(DIST, `.built-${output.replace(/\W/g, '-')}`);
  // The install's record counts by its size, as npm rewrites it even when nothing has changed.
  const fingerprint = () =>
    [
      statSync(join(ROOT, INSTALLED), {throwIfNoEntry: false})?.size,
      ...['package-lock.json', ...sources].map(path =>
        versionsOf(join(ROOT, path)),
      ),
    ].join('\n');
  return {
    notice,
    isDone: () =>
      existsSync(join(DIST, output)) &&
      existsSync(stamp) &&
      readFileSync(stamp, 'utf8') === fingerprint(),
    async run() {
      // Taken first, so that a file saved during the build counts as newer.
      const built = fingerprint();
      rmSync(stamp, {force: true});
      await build();
      writeFileSync(stamp, built);
    },
  };
}

/**
 * A line for each source file at or under the path.
 * @param {string} path
 * @returns {string}
 */
function versionsOf(path) {
  const stats = statSync(path);
  return stats.isDirectory()
    ? readdirSync(path)
        .filter(name => !NOT_SOURCE.test(name))
        .map(name => versionsOf(`${path}/${name}`))
        .join('')
    : `${path} ${stats.size} ${stats.mtimeMs}\n`;
}

/**
 * @param {string} lockfile
 * @returns {Record<string, {version?: string, optional?: boolean}>}
 */
function packagesIn(lockfile) {
  return JSON.parse(readFileSync(join(ROOT, lockfile), 'utf8')).packages;
}
