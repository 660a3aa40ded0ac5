export {listMatchFiles} from './listMatchFiles';
export {MatchFileError, readMatchFile} from './readMatchFile';
