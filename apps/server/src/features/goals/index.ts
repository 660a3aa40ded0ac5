import type {Feature} from '../../core/feature';

export const goalsFeature: Feature = {name: 'goals'};
