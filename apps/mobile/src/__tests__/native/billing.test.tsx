import {NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {queryClient} from '@core/api';
import {entitlementQuery, PlanWatcher} from '@core/billing';
import {nativeStore as native} from '@core/billing/nativeStore';
import {PaywallScreen} from '@features/paywall/screens/PaywallScreen';

jest.mock('@core/billing/nativeStore', () => ({nativeStore: {}}));
jest.setTimeout(120_000);

const ACCOUNT = '3f0c8f0e-6a55-4a56-9d0e-0a4f6f1f7c11';
const BOUGHT = {id: '7', proof: 'signed'};
const PRO = {
  plan: 'pro',
  subscription: {
    store: 'apple',
    plan: 'pro',
    period: 'monthly',
    active: true,
    trial: false,
    renews: true,
    expiresAt: '2026-04-11T12:00:00Z',
  },
};
let entitlement;
let claimStatus;
let onUpdate;

beforeEach(() => {
  claimStatus = 200;
  entitlement = {
    plan: 'free',
    subscription: null,
    trialUsed: false,
    accountToken: ACCOUNT,
    stores: ['apple'],
  };
  global.fetch = async (_url, {method}) => {
    const status = method === 'POST' ? claimStatus : 200;
    if (method === 'POST' && status === 200) {
      entitlement = {...entitlement, ...PRO};
    }
    const ok = status === 200;
    const refusal = {error: {code: 'refused', message: 'Not yours.'}};
    return {status, ok, json: async () => (ok ? entitlement : refusal)};
  };
  let unfinished = [];
  Object.assign(native, {
    products: async () => [
      {id: 'pro_monthly', price: '4,99 €', trial: 'P1W'},
      {id: 'ultimate_monthly', price: '8,99 €'},
    ],
    purchase: jest.fn(async () => {
      unfinished = [BOUGHT];
      return 'purchased';
    }),
    owned: async () => unfinished,
    unfinished: async () => unfinished,
    finish: jest.fn(async () => (unfinished = [])),
    sync: async () => true,
    addListener: (_event, listener) => {
      onUpdate = listener;
      return {remove() {}};
    },
  });
});
afterEach(() => queryClient.clear());

queryClient.setDefaultOptions({
  ...queryClient.getDefaultOptions(),
  mutations: {gcTime: Infinity},
});

const show = () =>
  render(
    <QueryClientProvider client={queryClient}>
      <PlanWatcher />
      <NavigationContainer>
        <PaywallScreen route={{}} />
      </NavigationContainer>
    </QueryClientProvider>,
  );
const PATIENCE = {timeout: 30_000};
const see = text => screen.findByText(text, {}, PATIENCE);
const tap = async label => fireEvent.press(await see(label));

it("sells at the store's prices, for this account", async () => {
  show();
  await see('7 days free, then 4,99 € a month');
  await see('8,99 € a month');
  await tap('Try Pro free');
  await see('Monthly · Renews on 11 Apr 2026');
  expect(native.purchase).toHaveBeenCalledWith('pro_monthly', ACCOUNT);
  expect(native.finish).toHaveBeenCalledWith('7');
});

it("links to the operator's own pages, and to no others", async () => {
  entitlement.termsUrl = 'https://coach.example.test/terms';
  show();
  await tap('Terms of use');
  expect(Linking.openURL).toHaveBeenCalledWith(entitlement.termsUrl);
  expect(screen.queryByText('Privacy policy')).toBeNull();
});

it('keeps a purchase unfinished until the backend has it', async () => {
  claimStatus = 503;
  show();
  await tap('Try Pro free');
  await see(/could not confirm it yet/);
  expect(native.finish).not.toHaveBeenCalled();
  claimStatus = 200;
  await tap('Restore purchases');
  await see('Your plan is restored.');
  expect(native.finish).toHaveBeenCalledWith('7');
});

it('confirms a purchase that the store also announces, as Google Play does', async () => {
  const answer = fetch;
  global.fetch = async (...call) => {
    await new Promise(resolve => setTimeout(resolve, 20));
    return answer(...call);
  };
  const buy = native.purchase;
  native.purchase = () => buy().finally(() => setTimeout(onUpdate, 5));
  show();
  await tap('Try Pro free');
  await see('Your purchase is complete.');
});

it('restores, and does not sell again, a plan that the store account already has', async () => {
  native.owned = async () => [BOUGHT];
  show();
  await tap('Try Pro free');
  await see('Your plan is restored.');
  expect(native.purchase).not.toHaveBeenCalled();
});

it('does not call a change complete that the store keeps for the next renewal', async () => {
  const plan = 'ultimate';
  Object.assign(entitlement, {plan, subscription: {...PRO.subscription, plan}});
  native.purchase = async () => 'purchased';
  show();
  await tap('Switch to Pro, monthly');
  await see(/starts at your next renewal/);
});

it.each([
  [
    'pro',
    'Ultimate',
    'Your free trial ends now, and the paid period of Ultimate starts. It costs 8,99 € a month.',
  ],
  [
    'ultimate',
    'Pro',
    'The paid period of Pro starts when your free trial ends. It costs 4,99 € a month.',
  ],
])('warns before a switch from a trial of %s', async (plan, next, warning) => {
  Object.assign(entitlement, {
    plan,
    subscription: {...PRO.subscription, plan, trial: true},
  });
  native.purchase = jest.fn(async () => 'cancelled');
  show();
  await tap(`Switch to ${next}, monthly`);
  await see(warning);
  expect(native.purchase).not.toHaveBeenCalled();
  await tap('Switch');
  await waitFor(() => expect(native.purchase).toHaveBeenCalled(), PATIENCE);
});

it('delivers at start what an earlier run paid for', async () => {
  await native.purchase();
  show();
  await waitFor(
    () =>
      expect(queryClient.getQueryData(entitlementQuery.queryKey)).toMatchObject(
        PRO,
      ),
    PATIENCE,
  );
});

it("takes no money while the store account pays for another player's plan", async () => {
  native.owned = async () => [BOUGHT];
  claimStatus = 409;
  show();
  await tap('Get Ultimate');
  await see('Not yours.');
  expect(native.purchase).not.toHaveBeenCalled();
});

it.each([
  [{stores: ['google']}, /Purchases are switched off/],
  [
    {...PRO, subscription: {...PRO.subscription, store: 'google'}},
    /billed by Google Play/,
  ],
])('says why it sells nothing', async (state, reason) => {
  Object.assign(entitlement, state);
  show();
  await see(reason);
  expect(screen.queryByText('Get Ultimate')).toBeNull();
});
