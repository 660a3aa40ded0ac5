import {Hook} from '../../core/hooks';
import type {ReportRow} from './tables';

/** Of each user's newly stored reports, the latest: older ones only catch up. The users are locked. */
export const reportsBuilt = new Hook<ReportRow[]>();

/** A late game or replay has rewritten a report. Its user is locked. */
export const reportAmended = new Hook<ReportRow>();
