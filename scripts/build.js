import {BUILD_CLI, BUILD_WEB, ensure} from './lib/steps.js';

await ensure(BUILD_CLI, BUILD_WEB);
