import {SESSION_ENDED} from '../../core/http/sockets';
import {userBeingDeleted, userSigningOut} from '../auth/hooks';

/** They close every feature's sockets, on whichever server process holds them. */
export const closeSocketsWithSession = [
  userSigningOut.subscribe(({bus}, tx, {userId}) =>
    bus.publish(tx, SESSION_ENDED, userId),
  ),
  userBeingDeleted.subscribe(({bus}, tx, {user}) =>
    bus.publish(tx, SESSION_ENDED, user.id),
  ),
];
