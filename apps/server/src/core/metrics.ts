import {Histogram, Registry} from 'prom-client';
import {perServer} from './context';

/** All that one process reports at /metrics. */
export const registry = perServer(() => new Registry());

const BUCKETS_SEC = [0.005, 0.025, 0.1, 0.3, 1, 3, 10, 30, 120, 600, 3600];

/** Declares a histogram of durations in seconds, of which each server has its own. */
export function durations<Label extends string>(
  name: string,
  help: string,
  labelNames: Label[],
): ReturnType<typeof perServer<Histogram<Label>>> {
  return perServer(
    ctx =>
      new Histogram({
        name,
        help,
        labelNames,
        buckets: BUCKETS_SEC,
        registers: [registry(ctx)],
      }),
  );
}
