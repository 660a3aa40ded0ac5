import type {Feature} from '../../core/feature';

export const metaFeature: Feature = {name: 'meta'};
