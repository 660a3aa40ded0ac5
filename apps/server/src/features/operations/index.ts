import {sql} from 'drizzle-orm';
import {z} from 'zod';
import {readSettings} from '../../core/config';
import type {Feature} from '../../core/feature';
import {ApiError, bearerToken, PUBLIC} from '../../core/http';
import {hashOf} from '../../core/secrets';
import {scraped} from './gauges';
import {measureNewGameDelay} from './newGameDelay';

const Settings = z.object({
  METRICS_TOKEN: z
    .string()
    .regex(/^[!-~]{16,}$/, 'expected at least 16 characters, with no space')
    .optional(),
});

const Ok = z.object({ok: z.literal(true)});
const OK = {ok: true} as const;

/** For whoever runs the backend. A worker serves these routes and no others. */
export const operationsFeature: Feature = {
  name: 'operations',
  hooks: [measureNewGameDelay],
  routes(api, ctx) {
    // Probes come every few seconds: they stay out of the log, and are answered whoever shares their address.
    const probe = {
      config: {...PUBLIC, rateLimit: false},
      logLevel: ctx.config.logLevel === 'silent' ? 'silent' : 'warn',
    } as const;

    api.get(
      '/health',
      {
        ...probe,
        schema: {summary: 'The process has started', response: {200: Ok}},
      },
      async () => OK,
    );

    api.get(
      '/ready',
      {
        ...probe,
        schema: {
          summary: 'The process reaches its database; else 503',
          response: {200: Ok},
        },
      },
      async () => {
        await ctx.db.execute(sql`select 1`);
        return OK;
      },
    );

    const {METRICS_TOKEN: token} = readSettings(Settings, ctx.config.env);
    if (!token && !ctx.config.isLocal) {
      return;
    }
    api.get(
      '/metrics',
      {
        config: PUBLIC,
        logLevel: probe.logLevel,
        schema: {summary: 'Prometheus metrics; the token is METRICS_TOKEN'},
      },
      async (request, reply) => {
        // Comparing hashes takes a time that tells nothing of the token.
        if (token && hashOf(bearerToken(request) ?? '') !== hashOf(token)) {
          throw new ApiError(
            401,
            'unauthorized',
            'Send METRICS_TOKEN as the bearer token.',
          );
        }
        const metrics = scraped(ctx);
        return reply.type(metrics.contentType).send(await metrics.metrics());
      },
    );
  },
};
