export {ApiError, badRequest, notFound, signedOut} from './errors';
export {PUBLIC, type Api, type Caller} from './types';
