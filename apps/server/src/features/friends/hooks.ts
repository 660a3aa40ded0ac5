import {Hook} from '../../core/hooks';

/** The follow's row still exists. The follower is locked. */
export const friendBeingRemoved = new Hook<{
  userId: string;
  friendId: string;
}>();
