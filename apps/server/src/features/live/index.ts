import type {Feature} from '../../core/feature';

export const liveFeature: Feature = {name: 'live'};
