export {abandonsInWords} from './caveats';
export {fightNotesOf} from './fightNotes';
export {laneInWords} from './laneNotes';
export {mistakesOf} from './mistakes';
export {peersInWords} from './peerWords';
export {reviewOf, type ReviewFacts} from './reviewOf';
export type * from './habitFacts';
export {lead, teamLeadAt} from './story/account';
