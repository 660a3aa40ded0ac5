import type {Feature} from '../../core/feature';

export const coachFeature: Feature = {name: 'coach'};
