export {runCompanion, type CompanionOptions} from './runCompanion';
