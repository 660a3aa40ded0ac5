import {Hook} from '../../core/hooks';
import type {ReportRow} from './tables';

/** Of each user's newly stored reports, the latest: older ones only catch up. The users are locked. */
export const reportsBuilt = new Hook<ReportRow[]>();
