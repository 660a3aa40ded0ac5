export {abandonsInWords} from './caveats';
export {fightNotesOf} from './fightNotes';
export {laneInWords} from './laneNotes';
export {mistakesOf} from './mistakes';
export {peersInWords} from './peerWords';
export {reviewOf} from './reviewOf';
export {lead, teamLeadAt} from './story/account';
