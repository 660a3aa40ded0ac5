// `gma` in a checkout: installs and builds whatever is stale, then runs the command.
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {DIST} from './lib/npm.js';
import {BUILD_CLI, BUILD_WEB, ensure} from './lib/steps.js';

await ensure(BUILD_CLI);
if (process.argv[2] === 'serve') {
  stopWithNpm();
  await ensure(BUILD_WEB);
}
// npm runs scripts in the project's root; paths are meant from where the user stood.
process.chdir(process.env.INIT_CWD ?? '.');
await import(pathToFileURL(join(DIST, 'gma.js')).href);

/** npm passes a signal to its shell only, which dies of it and would leave the server running. */
function stopWithNpm() {
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.env.npm_lifecycle_event && process.ppid !== shell) {
      clearInterval(watch);
      process.kill(process.pid, 'SIGTERM');
    }
  }, 500).unref();
}
