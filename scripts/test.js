import {npm} from './lib/npm.js';
import {BUILD_CLI, BUILD_WEB, ensure} from './lib/steps.js';

await ensure(BUILD_CLI, BUILD_WEB);
npm(['run', 'test:node']);
npm(['test', '-w', '@gma/mobile']);
npm(['run', 'test:browser']);
