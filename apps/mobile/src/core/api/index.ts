export {ApiError} from './ApiError';
export {onPlanRefusal, request, send} from './client';
export {queryClient} from './queryClient';
export {readAgain, readEverythingAgain} from './readAgain';
