import {Entitlement, StoreProduct, StorePurchase} from '@gma/contract';
import type {Feature} from '../../core/feature';
import {PUBLIC} from '../../core/http';
import {noticePath} from '../../core/stores';
import {checkSubscription, clearAlarm, startDueChecks} from './checks';
import {describeEntitlement} from './entitlement';
import {requireLegalLinks} from './legalLinks';
import {dropOldNotices, receiveNotice} from './notices';
import {buyLocally, claimPurchase} from './purchases';
import {dropSurplusTestPurchases} from './testPurchases';

/** Each one spends some of the operator's quota at the store. */
const CLAIMS_PER_MINUTE = 30;

export const billingFeature: Feature = {
  name: 'billing',
  jobs: [checkSubscription],
  sweeps: [startDueChecks, dropOldNotices, dropSurplusTestPurchases],
  start: requireLegalLinks,
  stop: clearAlarm,
  routes(api, ctx) {
    api.get(
      '/billing',
      {
        schema: {
          summary: "The caller's plan, and the subscription behind it",
          response: {200: Entitlement},
        },
      },
      ({caller}) => describeEntitlement(ctx, caller.id),
    );

    api.post(
      '/billing/purchases',
      {
        config: {
          rateLimit: {
            max: CLAIMS_PER_MINUTE,
            timeWindow: '1 minute',
            keyGenerator: ({caller}) => caller.id,
          },
        },
        schema: {
          summary:
            "Verify a purchase or a restore with its store; 409 when it is another account's",
          body: StorePurchase,
          response: {200: Entitlement},
        },
      },
      async ({caller, body}) => {
        await claimPurchase(ctx, caller.id, body);
        return describeEntitlement(ctx, caller.id);
      },
    );

    for (const store of ['apple', 'google'] as const) {
      api.post(
        noticePath(store),
        {
          config: PUBLIC,
          schema: {summary: "Where the store's own notifications arrive"},
        },
        async ({body, headers}, reply) => {
          await receiveNotice(ctx, store, body, headers.authorization);
          return reply.status(204).send();
        },
      );
    }

    if (ctx.config.isLocal) {
      api.post(
        '/local/purchases',
        {
          schema: {
            summary: 'Buy a plan for no money; the reply can be restored',
            body: StoreProduct,
            response: {200: StorePurchase},
          },
        },
        ({caller, body}) => buyLocally(ctx, caller.id, body),
      );
    }
  },
};
