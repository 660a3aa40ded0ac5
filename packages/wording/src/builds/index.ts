export {sayAnswer} from './answers';
export {sayHeroBuild, sayHeroTablesSource} from './heroInfo';
export {sayBuild, sayBuildChecks} from './sayBuild';
export {THREAT_WORDS} from './threats';
