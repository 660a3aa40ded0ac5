import type {Feature} from '../../core/feature';

export const friendsFeature: Feature = {name: 'friends'};
