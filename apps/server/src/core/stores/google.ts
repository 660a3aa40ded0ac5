import {storeProductOf} from '@gma/contract';
import {JWT, OAuth2Client} from 'google-auth-library';
import {z} from 'zod';
import {fetchFromStore} from './fetchFromStore';
import {GOOGLE_TOKEN_URL, type GoogleSettings} from './settings';
import {STORE_TIMEOUT_MS, type Store} from './types';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];
/** It goes into a path, so it may not be a dot segment. */
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,999}$/;
const UNKNOWN_TOKEN = [400, 404, 410];
const PAID = /_STATE_(ACTIVE|IN_GRACE_PERIOD|CANCELED)$/;
const NEVER_PAID = /_STATE_PENDING/;

const AccountIds = z.object({
  obfuscatedExternalAccountId: z.string().optional(),
});
const Purchase = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: AccountIds.optional(),
  // A resubscription made in the Play Store names its buyer only here, and only until it is acknowledged.
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: AccountIds.optional(),
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().default(new Date(0)),
      autoRenewingPlan: z
        .object({autoRenewEnabled: z.boolean().optional()})
        .optional(),
      offerPhase: z.object({freeTrial: z.object({}).optional()}).optional(),
    }),
  ),
});

const Push = z.object({
  message: z.object({messageId: z.string(), data: z.base64()}),
});
const About = z.object({purchaseToken: z.string().regex(PURCHASE_TOKEN)});
const Event = z.object({
  subscriptionNotification: About.optional(),
  voidedPurchaseNotification: About.optional(),
});

/** `audience` is the address that Pub/Sub pushes to. */
export function googleStore(settings: GoogleSettings, audience: string): Store {
  const transporterOptions = {
    timeout: STORE_TIMEOUT_MS,
    // The library has no option for its token address.
    fetchImplementation: ((url, init) =>
      fetchFromStore(
        String(url) === GOOGLE_TOKEN_URL ? settings.PLAY_TOKEN_URL : url,
        init,
      )) satisfies typeof fetch,
  };
  const api = new JWT({
    email: settings.PLAY_KEY_FILE.client_email,
    key: settings.PLAY_KEY_FILE.private_key,
    scopes: SCOPE,
    transporterOptions,
  });
  const identity = new OAuth2Client({
    endpoints: {oauth2FederatedSignonPemCertsUrl: settings.PLAY_CERTS_URL},
    transporterOptions,
  });
  const purchases = `${settings.PLAY_URL}/androidpublisher/v3/applications/${settings.PLAY_PACKAGE}/purchases`;

  async function isOurPusher(token: string): Promise<boolean> {
    const {certs} = await identity.getFederatedSignonCertsAsync();
    const sender = await identity
      .verifySignedJwtWithCertsAsync(token, certs, audience, ISSUERS)
      .then(
        ticket => ticket.getPayload(),
        () => undefined,
      );
    return (
      sender?.email === settings.PLAY_PUSH_ACCOUNT &&
      sender.email_verified === true
    );
  }

  return {
    keyOf: async proof => (PURCHASE_TOKEN.test(proof) ? proof : null),

    async read(token) {
      const reply = await api.request({
        url: `${purchases}/subscriptionsv2/tokens/${token}`,
        validateStatus: status =>
          status === 200 || UNKNOWN_TOKEN.includes(status),
      });
      if (reply.status !== 200) {
        return null;
      }
      const purchase = Purchase.parse(reply.data);
      // A deferred plan change lists both plans; the one in force ends last.
      const [item] = purchase.lineItems.toSorted(
        (a, b) => b.expiryTime.getTime() - a.expiryTime.getTime(),
      );
      const product = storeProductOf(item?.productId);
      if (
        !item ||
        !product ||
        NEVER_PAID.test(purchase.subscriptionState) ||
        (purchase.testPurchase && !settings.STORE_SANDBOX)
      ) {
        return null;
      }
      const expired = purchase.outOfAppPurchaseContext;
      const acknowledge = async (): Promise<void> => {
        await api.request({
          method: 'POST',
          url: `${purchases}/subscriptions/${item.productId}/tokens/${token}:acknowledge`,
          data: {},
        });
      };
      return {
        ...product,
        paid: PAID.test(purchase.subscriptionState),
        trial: item.offerPhase?.freeTrial !== undefined,
        renews: purchase.lineItems.some(
          each => each.autoRenewingPlan?.autoRenewEnabled,
        ),
        expiresAt: item.expiryTime,
        buyerId:
          purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
          expired?.expiredExternalAccountIdentifiers
            ?.obfuscatedExternalAccountId,
        replaces: purchase.linkedPurchaseToken ?? expired?.expiredPurchaseToken,
        ...(purchase.acknowledgementState ===
          'ACKNOWLEDGEMENT_STATE_PENDING' && {acknowledge}),
      };
    },

    async readNotice(body, authorization = '') {
      const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
      const message = Push.safeParse(body).data?.message;
      if (!token || !message || !(await isOurPusher(token))) {
        return null;
      }
      return {id: message.messageId, key: tokenIn(message.data)};
    },
  };
}

/** An unreadable message is about nothing: refusing it would only have it sent again. */
function tokenIn(data: string): string | undefined {
  try {
    const event = Event.parse(JSON.parse(atob(data)));
    return (event.subscriptionNotification ?? event.voidedPurchaseNotification)
      ?.purchaseToken;
  } catch {
    return undefined;
  }
}
