import {npm} from './lib/npm.js';
import {BUILD_CLI, BUILD_WEB, ensure, INSTALL} from './lib/steps.js';

await ensure(INSTALL, BUILD_CLI, BUILD_WEB);
npm(['run', 'test:node']);
npm(['test', '-w', '@gma/mobile']);
npm(['run', 'test:browser']);
