import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {ecKeys, rsaKeys, signingAuthority, signJwt} from './storeKeys';

const APP = {bundleId: 'app.matchcoach', appAppleId: 42};
const PUSHER = 'push@coach.example.test';

/** What a test says of a subscription; each stand-in words it as its store does. */
interface Sale {
  productId: string;
  expiresAt: Date;
  buyerId?: string;
  state?: 'active' | 'grace' | 'hold' | 'refunded' | 'pending';
  renews?: boolean;
  trial?: boolean;
  sandbox?: boolean;
  replaces?: string;
  /** The expired purchase after which this one was made in the Play Store itself. */
  resubscribes?: string;
  acknowledged?: boolean;
}

/** Both stores on one loopback port, built from their documented replies. */
export async function storeStandIns() {
  const authority = signingAuthority();
  const googleKeys = rsaKeys();
  const sales = new Map<string, Sale>();
  const control = {
    down: false,
    refuseAcknowledgements: false,
    reads: 0,
    /** Holds back the next answer, as it stood when asked. */
    delayNext: undefined as Promise<void> | undefined,
  };

  const environmentOf = (id: string) =>
    sales.get(id).sandbox ? 'Sandbox' : 'Production';

  function transaction(id: string, changes = {}, signer = authority) {
    const sale = sales.get(id);
    return signer.sign({
      bundleId: APP.bundleId,
      environment: environmentOf(id),
      originalTransactionId: id,
      productId: sale.productId,
      expiresDate: sale.state === 'grace' ? 1 : sale.expiresAt.getTime(),
      appAccountToken: sale.buyerId,
      ...(sale.trial && {offerDiscountType: 'FREE_TRIAL'}),
      ...(sale.state === 'refunded' && {
        revocationDate: sale.expiresAt.getTime(),
      }),
      ...changes,
    });
  }

  function appleStatus(id: string, {state = 'active', ...sale}: Sale) {
    const item = {
      originalTransactionId: id,
      status: {active: 1, hold: 3, grace: 4, refunded: 5}[state],
      signedTransactionInfo: transaction(id),
      signedRenewalInfo: authority.sign({
        environment: environmentOf(id),
        autoRenewStatus: sale.renews === false ? 0 : 1,
        ...(state === 'grace' && {
          gracePeriodExpiresDate: sale.expiresAt.getTime(),
        }),
      }),
    };
    return {data: [{lastTransactions: [item]}]};
  }

  function playPurchase({state = 'active', renews = true, ...sale}: Sale) {
    const word = {
      active: renews ? 'ACTIVE' : 'CANCELED',
      grace: 'IN_GRACE_PERIOD',
      hold: 'ON_HOLD',
      refunded: 'EXPIRED',
      pending: 'PENDING',
    }[state];
    return {
      subscriptionState: `SUBSCRIPTION_STATE_${word}`,
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
      linkedPurchaseToken: sale.replaces,
      testPurchase: sale.sandbox ? {} : undefined,
      externalAccountIdentifiers: sale.buyerId
        ? {obfuscatedExternalAccountId: sale.buyerId}
        : undefined,
      ...(sale.resubscribes &&
        !sale.acknowledged && {
          outOfAppPurchaseContext: {
            expiredPurchaseToken: sale.resubscribes,
            expiredExternalAccountIdentifiers: {
              obfuscatedExternalAccountId: sales.get(sale.resubscribes).buyerId,
            },
          },
        }),
      lineItems: [
        {
          productId: sale.productId,
          expiryTime: sale.expiresAt,
          autoRenewingPlan: renews ? {autoRenewEnabled: true} : {},
          offerPhase: sale.trial ? {freeTrial: {}} : {basePrice: {}},
        },
      ],
    };
  }

  function answer(path: string, authorization = ''): [number, object] {
    if (path === '/token') {
      return [200, {access_token: 'play-access', expires_in: 3600}];
    }
    if (path === '/certs') {
      return [200, {test: googleKeys.publicKey}];
    }
    const [id, action] = path.split('/').at(-1).split(':');
    const sale = sales.get(id);
    const isPlay = path.startsWith(
      `/androidpublisher/v3/applications/${APP.bundleId}/purchases/`,
    );
    if (!authorization.startsWith(isPlay ? 'Bearer play-access' : 'Bearer e')) {
      return [401, {}];
    }
    if (control.down || (action && control.refuseAcknowledgements)) {
      return [503, {}];
    }
    if (!sale || (!isPlay && path.startsWith('/sandbox') !== !!sale.sandbox)) {
      return [404, {}];
    }
    if (action === 'acknowledge') {
      sale.acknowledged = true;
      return [200, {}];
    }
    control.reads++;
    return [200, isPlay ? playPurchase(sale) : appleStatus(id, sale)];
  }

  const server = createServer(async ({url, headers}, reply) => {
    const [status, body] = answer(url.split('?')[0], headers.authorization);
    if (/subscriptions/.test(url)) {
      const delay = control.delayNext;
      control.delayNext = undefined;
      await delay;
    }
    reply.writeHead(status, {'content-type': 'application/json'});
    reply.end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  const folder = mkdtempSync(join(tmpdir(), 'gma-stores-'));
  const file = (name: string, content: string | Buffer) => {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  };

  return {
    control,
    sales,
    transaction,
    env: {
      APP_STORE_APP_ID: String(APP.appAppleId),
      APP_STORE_ISSUER_ID: 'issuer',
      APP_STORE_KEY_ID: 'key',
      APP_STORE_KEY_FILE: file('key.p8', ecKeys().privateKey),
      APP_STORE_ROOT_CERTS: file('root.cer', authority.root),
      APP_STORE_ONLINE_CHECKS: 'false',
      APP_STORE_URL: url,
      APP_STORE_SANDBOX_URL: `${url}/sandbox`,
      PLAY_KEY_FILE: file(
        'play.json',
        JSON.stringify({
          client_email: 'api@coach.example.test',
          private_key: googleKeys.privateKey,
        }),
      ),
      PLAY_PUSH_ACCOUNT: PUSHER,
      PLAY_URL: url,
      PLAY_TOKEN_URL: `${url}/token`,
      PLAY_CERTS_URL: `${url}/certs`,
      TERMS_URL: 'https://coach.example.test/terms',
      PRIVACY_URL: 'https://coach.example.test/privacy',
    },

    appleNotice: (id: string, signer = authority) => ({
      body: {
        signedPayload: signer.sign({
          notificationUUID: randomUUID(),
          notificationType: 'DID_RENEW',
          data: {
            ...APP,
            environment: environmentOf(id),
            signedTransactionInfo: transaction(id),
          },
        }),
      },
    }),

    googleNotice(purchaseToken: string, claims = {}) {
      const iat = Math.floor(Date.now() / 1000);
      const sender = {
        iss: 'https://accounts.google.com',
        aud: '/billing/google/notifications',
        email: PUSHER,
        email_verified: true,
        iat,
        exp: iat + 3600,
        ...claims,
      };
      const kind =
        sales.get(purchaseToken).state === 'refunded'
          ? 'voidedPurchaseNotification'
          : 'subscriptionNotification';
      const data = btoa(JSON.stringify({[kind]: {purchaseToken}}));
      return {
        token: signJwt(
          {alg: 'RS256', kid: 'test'},
          sender,
          googleKeys.privateKey,
        ),
        body: {message: {messageId: randomUUID(), data}},
      };
    },

    close() {
      server.closeAllConnections();
      server.close();
      rmSync(folder, {recursive: true, force: true});
    },
  };
}
