export {localAdapter as platformAdapter} from './adapters/local';
