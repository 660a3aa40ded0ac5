export {CallDeferredError, nullIfMissing, UpstreamError} from './errors';
export {send, withRetries} from './send';
export {matchDataServer, steamApi, upstreamSettings} from './services';
export type {Ledger, Limit, Spending, Urgency} from './types';
export type {Upstream} from './Upstream';
export {UpstreamName} from './UpstreamName';
