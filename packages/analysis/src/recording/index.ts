export {bytesOf, joinParts, withinLimits} from './parts';
export {feedBlock, HERO_STATES, heroIdOfUnit} from './readPost';
export {deathSecOf} from './recordedDeath';
export {PATH_STEP_SEC, Recorders, recordingsOf} from './Recorders';
export {MISSING_SEC} from './sight';
