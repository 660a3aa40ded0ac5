import {Hook} from '../../core/hooks';
import type {UserRow} from './tables';

export const userSignedIn = new Hook<{user: UserRow; sessionId: string}>();

export const timeZoneChanged = new Hook<{user: UserRow}>();

/** The user's rows still exist, and will cascade. Remove here whatever else names them. */
export const userBeingDeleted = new Hook<{user: UserRow}>();
