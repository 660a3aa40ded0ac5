import {createPushService} from './createPushService';
import {platformAdapter} from './platformAdapter';

export type {PushMessage, PushPermission} from './types';

export const push = createPushService(platformAdapter);
export {PUSH_KINDS} from './strings';
