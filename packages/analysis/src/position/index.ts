export {POSITIONS} from './lineups';
export {positionsOf} from './positionsOf';
