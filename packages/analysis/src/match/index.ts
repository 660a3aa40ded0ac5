export {confirmedDeaths, type ConfirmedDeath} from './confirmedDeaths';
export {readMatch, UnusableMatchError} from './readMatch';
export {otherSide, resultOf, sideOf, SLOTS, teamOf} from './sides';
export type * from './types';
export {sampleIndexAt} from './samples';
