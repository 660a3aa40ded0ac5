import type {Feature} from '../core/feature';
import {accountFeature} from './account';
import {authFeature} from './auth';
import {billingFeature} from './billing';
import {chatFeature} from './chat';
import {coachFeature} from './coach';
import {friendsFeature} from './friends';
import {goalsFeature} from './goals';
import {historyFeature} from './history';
import {importFeature} from './import';
import {liveFeature} from './live';
import {localFeature} from './local';
import {matchesFeature} from './matches';
import {metaFeature} from './meta';
import {notificationsFeature} from './notifications';
import {operationsFeature} from './operations';
import {proFeature} from './pro';
import {recordingsFeature} from './recordings';
import {reportsFeature} from './reports';
import {reviewsFeature} from './reviews';
import {statsFeature} from './stats';
import {steamFeature} from './steam';
import {upgradeFeature} from './upgrade';

/** Hooks and sweeps run in this order. */
export const FEATURES: readonly Feature[] = [
  authFeature,
  steamFeature,
  importFeature,
  matchesFeature,
  recordingsFeature,
  historyFeature,
  statsFeature,
  reviewsFeature,
  goalsFeature,
  coachFeature,
  reportsFeature,
  friendsFeature,
  notificationsFeature,
  chatFeature,
  metaFeature,
  proFeature,
  billingFeature,
  liveFeature,
  upgradeFeature,
  accountFeature,
  operationsFeature,
  localFeature,
];
