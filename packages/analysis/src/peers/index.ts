export {
  FITTED_BENCHMARKS,
  FITTED_UNTIL,
  isRepresentative,
  type Benchmarks,
} from './benchmarks';
export {comparisonsOf, NOTABLE_Z, type PeerComparison} from './comparisons';
export {ARCHON, peerContextsOf, type PeerContext} from './context';
export {fitNorm, type Observation} from './fitNorm';
export {impsOf} from './imp';
export {kdaOf, METRICS, type MetricName} from './metrics';
export {expectationOf, type Expectation, type Norm} from './norm';
export {peerComparisonsOf, type PeerComparisons} from './peerComparisons';
