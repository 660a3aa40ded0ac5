import {Hook} from '../../core/hooks';

/** The user is changing one of their goals, which changes their score. They are locked. */
export const goalsChanged = new Hook<{userId: string}>();
