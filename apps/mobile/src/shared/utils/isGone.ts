import {ApiError} from '@core/api';

/** The backend says that it does not exist, or no longer for this player. */
export function isGone(error: unknown): error is ApiError {
  return error instanceof ApiError && error.code === 'not_found';
}
