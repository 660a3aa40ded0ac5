import {createHash} from 'node:crypto';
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

/** @type {Step} */
export const INSTALL = {
  notice: 'Installing dependencies',
  isDone() {
    const record = 'node_modules/.package-lock.json';
    if (!existsSync(join(ROOT, record))) {
      return false;
    }
    const installed = packagesIn(record);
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
    'tools/sample-matches',
    'scripts',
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
 * Runs those of the steps that are stale, in order.
 * @param {Step[]} steps
 */
export async function ensure(...steps) {
  for (const step of steps) {
    if (!step.isDone()) {
      await exclusively(async () => {
        if (!step.isDone()) {
          console.error(`${step.notice}...`);
          await step.run();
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
  const fingerprint = () =>
    createHash('sha1')
      .update(
        ['package-lock.json', ...sources]
          .flatMap(path => fileVersions(join(ROOT, path)))
          .join('\n'),
      )
      .digest('hex');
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
 * @param {string} path
 * @returns {string[]}
 */
function fileVersions(path) {
  const stats = statSync(path);
  return stats.isDirectory()
    ? readdirSync(path)
        .filter(name => !NOT_SOURCE.test(name))
        .flatMap(name => fileVersions(join(path, name)))
    : [`${path} ${stats.size} ${stats.mtimeMs}`];
}

/**
 * @param {string} lockfile
 * @returns {Record<string, {version?: string, optional?: boolean}>}
 */
function packagesIn(lockfile) {
  return JSON.parse(readFileSync(join(ROOT, lockfile), 'utf8')).packages;
}
