// Stand-ins for outside services, which the benchmarks and fault runs share with the tests.
export {loopback, type Answer, type Call} from './upstreams/loopback';
export {PATTERNS, scoreboardOf} from './upstreams/World';
export {startUpstreams} from './upstreams';
export {HUGE_REPLIES} from './upstreams/hugeReplies';
export {outsideCalls} from './upstreams/outsideCalls';
