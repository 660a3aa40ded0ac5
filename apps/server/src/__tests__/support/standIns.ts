// Stand-ins for outside services, which the benchmarks and fault runs share with the tests.
export {loopback, type Answer, type Call} from './upstreams/loopback';
export {PATTERNS, scoreboardOf} from './upstreams/World';
