import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {basename, join} from 'node:path';
import {build} from 'esbuild';
import {purePackages, tablesAsJson} from './bundlePlugins.js';
import {DIST, ROOT} from './npm.js';

/** Bundled CommonJS code calls `require` for Node's own modules. */
const DEFINE_REQUIRE =
  "import{createRequire as __createRequire}from'node:module';const require=__createRequire(import.meta.url);";

/**
 * Starting is most of what these commands cost. So each is bundled apart, with nothing that only
 * the server needs, and is run by `loadCompiled`. A file exports one function, of the same name.
 */
const SHORT_COMMANDS = [
  'apps/cli/src/review/reviewFiles.ts',
  'apps/cli/src/ask/askQuestions.ts',
];

/** @satisfies {import('esbuild').BuildOptions} */
const COMMON = {
  absWorkingDir: ROOT,
  bundle: true,
  platform: 'node',
  target: 'node20',
  // Names stay, for readable stack traces.
  minifySyntax: true,
  plugins: [tablesAsJson, purePackages],
  metafile: true,
  logLevel: 'warning',
};

/** Writes dist/gma.js. Each command's code is a chunk of its own, loaded when it runs. */
export async function bundleCli() {
  for (const stale of ['chunks', 'migrations', 'node_modules']) {
    rmSync(join(DIST, stale), {recursive: true, force: true});
  }
  const short = await build({
    ...COMMON,
    entryPoints: SHORT_COMMANDS,
    outdir: join(DIST, 'chunks'),
    entryNames: '[name]-[hash]',
    format: 'cjs',
    // One non-ASCII comment in a library would double the source's size in memory.
    minifyWhitespace: true,
    banner: {js: "(function (module, require) {'use strict';"},
    footer: {js: '})'},
  });
  const main = await build({
    ...COMMON,
    entryPoints: {gma: 'apps/cli/src/index.ts'},
    outdir: DIST,
    chunkNames: 'chunks/[name]-[hash]',
    splitting: true,
    format: 'esm',
    external: serverLibraries(),
    banner: {js: DEFINE_REQUIRE},
    plugins: [loadersFor(short.metafile), ...COMMON.plugins],
  });
  cpSync(join(ROOT, 'apps/server/migrations'), join(DIST, 'migrations'), {
    recursive: true,
  });
  writeFileSync(
    join(DIST, 'THIRD_PARTY_NOTICES.txt'),
    noticesFor(
      Object.keys({...short.metafile.inputs, ...main.metafile.inputs}),
    ),
  );
}

/**
 * Puts a line that loads a short command's own bundle in place of its source.
 * @param {import('esbuild').Metafile} bundles
 * @returns {import('esbuild').Plugin}
 */
function loadersFor({outputs}) {
  return {
    name: 'short-commands',
    setup(bundler) {
      for (const [output, {entryPoint = ''}] of Object.entries(outputs)) {
        const name = basename(entryPoint, '.ts');
        bundler.onLoad({filter: new RegExp(`\\b${name}\\.ts$`)}, () => ({
          resolveDir: import.meta.dirname,
          contents: `import {loadCompiled} from './loadCompiled.js';
            export const {${name}} = loadCompiled('${basename(output)}');`,
        }));
      }
    },
  };
}

/**
 * The server's libraries stay outside the bundle, as some load files of their own, such as PGlite's WebAssembly.
 * Those that the analysis shares go inside for a quick start, as does any that dist/ could not resolve.
 */
function serverLibraries() {
  const shared = dependenciesOf('packages/analysis');
  return dependenciesOf('apps/server').filter(
    name =>
      !name.startsWith('@gma/') &&
      !shared.includes(name) &&
      !existsSync(join(ROOT, 'apps/server/node_modules', name)),
  );
}

/** @param {string} workspace */
function dependenciesOf(workspace) {
  const manifest = readFileSync(join(ROOT, workspace, 'package.json'), 'utf8');
  return Object.keys(JSON.parse(manifest).dependencies);
}

/** @param {string[]} bundledFiles */
function noticesFor(bundledFiles) {
  const folders = bundledFiles.flatMap(
    file => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(file) ?? [],
  );
  return [...new Set(folders)]
    .sort()
    .flatMap(folder =>
      readdirSync(join(ROOT, folder))
        .filter(name => /^licen[cs]e/i.test(name))
        .map(
          name =>
            `${folder.split('node_modules/').at(-1)}\n\n${readFileSync(join(ROOT, folder, name), 'utf8')}`,
        ),
    )
    .join(`\n${'-'.repeat(72)}\n`);
}
