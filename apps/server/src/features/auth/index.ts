import type {Feature} from '../../core/feature';
import {dropExpiredCodes} from './signInCodes';

/** Users and sessions, which every other feature builds on. Their routes are in `account`. */
export const authFeature: Feature = {
  name: 'auth',
  sweeps: [dropExpiredCodes],
};
