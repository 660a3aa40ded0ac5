import type {Feature} from '../../core/feature';

export const notificationsFeature: Feature = {name: 'notifications'};
