import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {build} from 'esbuild';
import {tablesAsJson} from './tablesAsJson.js';
import {DIST, ROOT} from './npm.js';

/** Bundled CommonJS code calls `require` for Node's own modules. */
const DEFINE_REQUIRE =
  "import{createRequire as __createRequire}from'node:module';const require=__createRequire(import.meta.url);";

/**
 * `import {z}` brings in zod's sixty translations, which every command would load at its start.
 * @type {import('esbuild').Plugin}
 */
const zodInEnglish = {
  name: 'zod-in-english',
  setup(bundler) {
    bundler.onLoad({filter: /zod[\\/]v4[\\/]locales[\\/]index\.js$/}, () => ({
      contents: "export {default as en} from './en.js';",
    }));
  },
};

/** Writes dist/gma.js. Each command's code is a chunk of its own, loaded when it runs. */
export async function bundleCli() {
  for (const stale of ['chunks', 'migrations', 'node_modules']) {
    rmSync(join(DIST, stale), {recursive: true, force: true});
  }
  const {metafile} = await build({
    absWorkingDir: ROOT,
    entryPoints: {gma: 'apps/cli/src/index.ts'},
    outdir: DIST,
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: serverLibraries(),
    banner: {js: DEFINE_REQUIRE},
    // Names stay, for readable stack traces.
    minifySyntax: true,
    plugins: [tablesAsJson, zodInEnglish],
    metafile: true,
    logLevel: 'warning',
  });
  cpSync(join(ROOT, 'apps/server/migrations'), join(DIST, 'migrations'), {
    recursive: true,
  });
  writeFileSync(
    join(DIST, 'THIRD_PARTY_NOTICES.txt'),
    noticesFor(Object.keys(metafile.inputs)),
  );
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
