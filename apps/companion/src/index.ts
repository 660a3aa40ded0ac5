export {runCompanion, type CompanionOptions} from './runCompanion';
// Its parts, with which the benchmark plays many companions at once.
export {Backend} from './backend';
export {demoOf, type Demo} from './demo';
export {listenToGame} from './listener';
export {Relay} from './Relay';
