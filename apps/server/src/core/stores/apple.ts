import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import {storeProductOf} from '@gma/contract';
import {z} from 'zod';
import {fetchFromStore} from './fetchFromStore';
import type {AppleSettings} from './settings';
import {STORE_TIMEOUT_MS, type SubscriptionState, type Store} from './types';

const NoticeBody = z.object({signedPayload: z.string()});

type Fetch = AppStoreServerAPIClient['makeFetchRequest'];

/** The App Store's production or its sandbox. The library's other environments skip signature checks. */
class AppStoreClient extends AppStoreServerAPIClient {
  readonly verifier: SignedDataVerifier;
  private readonly isLimitedTest: boolean;

  constructor(
    settings: AppleSettings,
    private readonly name: Environment.PRODUCTION | Environment.SANDBOX,
    private readonly url: string,
  ) {
    super(
      settings.APP_STORE_KEY_FILE,
      settings.APP_STORE_KEY_ID,
      settings.APP_STORE_ISSUER_ID,
      settings.APP_STORE_BUNDLE_ID,
      name,
    );
    this.isLimitedTest =
      name === Environment.SANDBOX && !settings.STORE_SANDBOX;
    this.verifier = new SignedDataVerifier(
      settings.APP_STORE_ROOT_CERTS,
      settings.APP_STORE_ONLINE_CHECKS,
      name,
      settings.APP_STORE_BUNDLE_ID,
      settings.APP_STORE_APP_ID,
    );
  }

  /** The library's own has a fixed address and no time limit. It reads only `ok`, `status` and `json` of the reply. */
  protected override makeFetchRequest(
    ...[path, query, method, body, headers]: Parameters<Fetch>
  ): ReturnType<Fetch> {
    return fetchFromStore(`${this.url}${path}?${query}`, {
      method,
      body: body?.toString(),
      headers,
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    }) as unknown as ReturnType<Fetch>;
  }

  async keyOf(signedTransaction: string): Promise<string> {
    const {originalTransactionId} =
      await this.verifier.verifyAndDecodeTransaction(signedTransaction);
    return `${this.name}:${originalTransactionId}`;
  }

  async read(key: string): Promise<SubscriptionState | null> {
    const [name, id] = key.split(':');
    if (name !== this.name || !id) {
      return null;
    }
    const reply = await this.getAllSubscriptionStatuses(id).catch(error => {
      if (error instanceof APIException && error.httpStatusCode === 404) {
        return null;
      }
      throw new Error(
        `The App Store failed: ${error.httpStatusCode ?? error.message}`,
      );
    });
    const latest = reply?.data
      ?.flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === id);
    return latest ? this.stateOf(latest) : null;
  }

  private async stateOf({
    status,
    signedTransactionInfo = '',
    signedRenewalInfo = '',
  }: LastTransactionsItem): Promise<SubscriptionState | null> {
    const [transaction, renewal] = await Promise.all([
      this.verifier.verifyAndDecodeTransaction(signedTransactionInfo),
      this.verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo),
    ]);
    const product = storeProductOf(transaction.productId);
    const inGrace = status === Status.BILLING_GRACE_PERIOD;
    const end =
      transaction.revocationDate ??
      (inGrace ? renewal.gracePeriodExpiresDate : undefined) ??
      transaction.expiresDate;
    if (!product || end === undefined) {
      return null;
    }
    return {
      ...product,
      paid:
        (status === Status.ACTIVE || inGrace) &&
        transaction.revocationDate === undefined,
      trial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
      renews: renewal.autoRenewStatus === AutoRenewStatus.ON,
      expiresAt: new Date(end),
      buyerId: transaction.appAccountToken,
      isLimitedTest: this.isLimitedTest,
    };
  }
}

export function appleStore(settings: AppleSettings): Store {
  const clients = [
    new AppStoreClient(
      settings,
      Environment.PRODUCTION,
      settings.APP_STORE_URL,
    ),
  ];
  if (settings.STORE_SANDBOX !== false) {
    clients.push(
      new AppStoreClient(
        settings,
        Environment.SANDBOX,
        settings.APP_STORE_SANDBOX_URL,
      ),
    );
  }

  async function firstAnswer<Value>(
    ask: (client: AppStoreClient) => Promise<Value | null>,
  ): Promise<Value | null> {
    for (const client of clients) {
      const value = await ask(client);
      if (value !== null) {
        return value;
      }
    }
    return null;
  }

  return {
    keyOf: proof => firstAnswer(client => client.keyOf(proof).catch(asForged)),
    read: key => firstAnswer(client => client.read(key)),
    async readNotice(body) {
      const {signedPayload = ''} = NoticeBody.safeParse(body).data ?? {};
      return firstAnswer(client =>
        client.verifier
          .verifyAndDecodeNotification(signedPayload)
          .then(async ({notificationUUID = '', data}) => ({
            id: notificationUUID,
            key:
              data?.signedTransactionInfo &&
              (await client.keyOf(data.signedTransactionInfo)),
          }))
          .catch(asForged),
      );
    },
  };
}

/** A certificate check that could not reach Apple is an outage, not a forgery. */
function asForged(error: unknown): null {
  if (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  ) {
    return null;
  }
  throw error;
}
