export {SetupError} from './core/config';
export {startServer, type RunningServer, type ServerOptions} from './server';
