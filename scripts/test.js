import {npm} from './lib/npm.js';
import {BUILD_CLI, BUILD_WEB, ensure, INSTALL} from './lib/steps.js';

await ensure(INSTALL, BUILD_CLI, BUILD_WEB);
npm(['run', 'test:node']);
npm(['test', '-w', '@gma/mobile']);

const {findBrowser, NO_BROWSER} = await import('./lib/browser.js');
const browser = findBrowser();
if (!browser) {
  console.error(NO_BROWSER);
  process.exit(1);
}
process.env.CHROMIUM_PATH = browser;
npm(['run', 'test:browser']);
