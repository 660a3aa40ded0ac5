export {listMatchFiles} from './listMatchFiles';
export {parseJson, TooManyValuesError} from './parseJson';
export {MatchFileError, readMatchFile} from './readMatchFile';
export {readPayload} from './readPayload';
