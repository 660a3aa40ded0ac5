import {Hook} from '../../core/hooks';
import type {UserRow} from '../auth/tables';

/**
 * After an upgrade, a batch of the user's games was studied again under today's definitions. The
 * newest 100 come first, and it can run more than once. The user is locked.
 */
export const gamesRestudied = new Hook<{user: UserRow}>();
