import type {Feature} from '../../core/feature';

export const accountFeature: Feature = {name: 'account'};
