import {ClockSetting, PlanSetting, User} from '@gma/contract';
import {eq} from 'drizzle-orm';
import type {Topic} from '../../core/bus';
import type {Feature} from '../../core/feature';
import {badRequest, PUBLIC} from '../../core/http';
import {describeUser} from '../account/describeUser';
import {users} from '../auth/tables';
import {signInRoutes} from './signInRoutes';

/** The clock's offset, for other processes on the same database. */
const CLOCK_SET: Topic<number> = {name: 'local.clockSet'};
const FIRST_YEAR = 1971;
const LAST_YEAR = 2999;

/** Stand-ins for Steam, the stores and the passing of time. Production has none of them. */
export const localFeature: Feature = {
  name: 'local',
  start({config, bus, clock}) {
    if (config.isLocal) {
      bus.subscribe(CLOCK_SET, offsetMs => (clock.offsetMs = offsetMs));
    }
  },
  routes(api, ctx) {
    if (!ctx.config.isLocal) {
      return;
    }
    signInRoutes(api, ctx);

    api.post(
      '/local/clock',
      {
        config: PUBLIC,
        schema: {
          summary: "Set the server's clock, and start every job then due",
          body: ClockSetting,
          response: {200: ClockSetting},
        },
      },
      async ({body}) => {
        const now = new Date(body.now);
        const year = now.getUTCFullYear();
        if (year < FIRST_YEAR || year > LAST_YEAR) {
          throw badRequest(
            `now: expected a year from ${FIRST_YEAR} to ${LAST_YEAR}`,
          );
        }
        ctx.clock.set(now);
        await ctx.bus.publish(ctx.db, CLOCK_SET, ctx.clock.offsetMs);
        await ctx.jobs.sweep(ctx);
        return {now: now.toISOString()};
      },
    );

    api.post(
      '/local/plan',
      {
        schema: {
          summary: "Set the caller's plan",
          body: PlanSetting,
          response: {200: User},
        },
      },
      async ({caller, body}) => {
        await ctx.db.update(users).set(body).where(eq(users.id, caller.id));
        return describeUser(ctx, caller.id);
      },
    );
  },
};
