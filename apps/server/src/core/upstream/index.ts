export {
  CallDeferredError,
  nullIfMissing,
  ShareSpentError,
  UpstreamError,
} from './errors';
export {send, withRetries} from './send';
export {matchDataServer, steamApi, upstreamSettings} from './services';
export type {
  UpdateSpending,
  Limit,
  Spending,
  UpstreamContext,
  Urgency,
} from './types';
export type {Upstream} from './Upstream';
export {UpstreamName} from './UpstreamName';
