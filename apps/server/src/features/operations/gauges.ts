import {collectDefaultMetrics, Gauge} from 'prom-client';
import {perServer, type Context} from '../../core/context';
import {backlogs} from '../../core/jobs';
import {registry} from '../../core/metrics';
import {matchDataServer, steamApi} from '../../core/upstream';

type Reading = [labels: Record<string, string>, value: number];

/** The registry, with the figures that are read at each scrape. The first scrape starts them. */
export const scraped = perServer(ctx => {
  collectDefaultMetrics({register: registry(ctx)});
  addGauge(ctx, {
    name: 'gma_queue_waiting_jobs',
    help: 'Jobs that are due and have not started',
    labelNames: ['queue'],
    read: async () =>
      (await backlogs(ctx.db)).map(({queue, jobs}) => [{queue}, jobs]),
  });
  addGauge(ctx, {
    name: 'gma_queue_age_seconds',
    help: 'How long the oldest of them has waited',
    labelNames: ['queue'],
    read: async () =>
      (await backlogs(ctx.db)).map(({queue, ageSec}) => [{queue}, ageSec]),
  });
  addGauge(ctx, {
    name: 'gma_upstream_budget_used_ratio',
    help: "The share of an upstream's calls that all processes have spent in the current window",
    labelNames: ['upstream', 'window'],
    async read() {
      const readings: Reading[] = [];
      for (const [upstream, client] of [
        ['match_data', matchDataServer(ctx)],
        ['steam', steamApi(ctx)],
      ] as const) {
        for (const {window, share} of (await client?.budgetUsed()) ?? []) {
          readings.push([{upstream, window}, share]);
        }
      }
      return readings;
    },
  });
  return registry(ctx);
});

interface Gauged {
  name: string;
  help: string;
  labelNames: string[];
  read(): Promise<Reading[]>;
}

/** While the database is away the gauge is empty, and the rest are still reported. */
function addGauge(ctx: Context, {read, ...gauge}: Gauged): void {
  new Gauge({
    ...gauge,
    registers: [registry(ctx)],
    async collect() {
      const readings = await read().catch(err => {
        ctx.log.warn({err, metric: gauge.name}, 'A metric could not be read');
        return [];
      });
      this.reset();
      readings.forEach(([labels, value]) => this.set(labels, value));
    },
  });
}
