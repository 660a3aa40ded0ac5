import type {Feature} from '../../core/feature';
import {dropOldDeletions, playerHasher} from './deletedPlayers';
import {dropExpiredCodes} from './signInCodes';
import {closeIdleSessions} from './signOut';

/** Users and sessions, which every other feature builds on. Their routes are in `account`. */
export const authFeature: Feature = {
  name: 'auth',
  sweeps: [dropExpiredCodes, closeIdleSessions, dropOldDeletions],
  async start(ctx) {
    await playerHasher(ctx);
  },
};
