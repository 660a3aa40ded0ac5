import {BUILD_CLI, BUILD_WEB, ensure, INSTALL} from './lib/steps.js';

await ensure(INSTALL, BUILD_CLI, BUILD_WEB);
