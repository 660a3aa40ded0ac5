import type {Feature} from '../../core/feature';

export const reportsFeature: Feature = {name: 'reports'};
