export {ApiError} from './ApiError';
export {onPlanRefusal, request, send} from './client';
export {queryClient} from './queryClient';
