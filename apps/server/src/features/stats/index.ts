import type {Feature} from '../../core/feature';

export const statsFeature: Feature = {name: 'stats'};
