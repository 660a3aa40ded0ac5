export {ApiError, badRequest, notFound, signedOut} from './errors';
export {bearerToken} from './guards';
export {sendJson} from './replies';
export {PUBLIC, type Api, type Caller} from './types';
