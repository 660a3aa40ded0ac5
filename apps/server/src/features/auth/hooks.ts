import {Hook} from '../../core/hooks';
import type {UserRow} from './tables';

export const userSignedIn = new Hook<{user: UserRow; sessionId: string}>();

/** By their own wish, or because their last session was idle. The user is locked. End here whatever else acts for them. */
export const signedOutEverywhere = new Hook<{userId: string}>();

export const timeZoneChanged = new Hook<{user: UserRow}>();

/** The user's rows still exist, and will cascade. Remove here whatever else names them. */
export const userBeingDeleted = new Hook<{user: UserRow}>();
