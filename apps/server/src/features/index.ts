import type {Feature} from '../core/feature';
import {authFeature} from './auth';
import {importFeature} from './import';
import {localFeature} from './local';
import {matchesFeature} from './matches';
import {reviewsFeature} from './reviews';

/** Hooks and sweeps run in this order. */
export const FEATURES: readonly Feature[] = [
  authFeature,
  importFeature,
  matchesFeature,
  reviewsFeature,
  localFeature,
];
