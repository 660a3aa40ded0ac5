// Shipped in dist/chunks. It does what `module.enableCompileCache` does from Node 22 on.
import {existsSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {Script} from 'node:vm';

/**
 * Runs a bundle that lies beside this file, and returns its exports.
 * What V8 compiled during its first successful run is kept there for the later ones.
 * @param {string} bundle its name holds a hash of its content, so a cache is never stale
 */
export function loadCompiled(bundle) {
  const filename = join(import.meta.dirname, bundle);
  const {version, platform, arch} = process;
  const cache = `${filename}.${version}-${platform}-${arch}.cache`;
  const cachedData = existsSync(cache) ? readFileSync(cache) : undefined;
  const script = new Script(readFileSync(filename, 'utf8'), {
    filename,
    cachedData,
  });
  if (!cachedData) {
    process.once('exit', status => status === 0 && keep(script, cache));
  }
  const module = {exports: {}};
  script.runInThisContext()(module, createRequire(filename));
  return module.exports;
}

/**
 * @param {Script} script
 * @param {string} cache
 */
function keep(script, cache) {
  const draft = `${cache}.${process.pid}`;
  try {
    writeFileSync(draft, script.createCachedData());
    renameSync(draft, cache);
  } catch {
    // An installation that is read-only compiles each time.
  }
}
