import type {Feature} from '../../core/feature';

export const billingFeature: Feature = {name: 'billing'};
