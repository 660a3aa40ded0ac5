import type {Feature} from '../../core/feature';

export const steamFeature: Feature = {name: 'steam'};
