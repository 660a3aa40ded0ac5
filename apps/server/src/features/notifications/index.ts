import type {Feature} from '../../core/feature';
import {closeSocketsWithSession} from './sessionEnds';

export const notificationsFeature: Feature = {
  name: 'notifications',
  hooks: closeSocketsWithSession,
};
