export {DETECTORS} from './detectors';
