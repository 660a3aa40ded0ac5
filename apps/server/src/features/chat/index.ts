import type {Feature} from '../../core/feature';

export const chatFeature: Feature = {name: 'chat'};
