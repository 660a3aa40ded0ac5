export {ApiError} from '../query/ApiError';
export {onPlanRefusal, request, send} from './client';
export {queryClient} from '../query/queryClient';
export {readAgain, readEverythingAgain} from './readAgain';
