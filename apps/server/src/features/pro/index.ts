import type {Feature} from '../../core/feature';

export const proFeature: Feature = {name: 'pro'};
