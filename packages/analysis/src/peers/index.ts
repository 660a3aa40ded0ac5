export {
  FITTED_BENCHMARKS,
  isRepresentative,
  refreshBenchmarks,
  type Benchmarks,
} from './benchmarks';
export {comparisonsOf, type Standing} from './comparisons';
export {peerContextsOf, type PeerContext} from './context';
export {fitNorm, type Observation} from './fitNorm';
export {impsOf} from './imp';
export {kdaOf, METRICS, type MetricName} from './metrics';
export {expectationOf, type Expectation, type Norm} from './norm';
export {standingsOf, type Standings} from './standings';
