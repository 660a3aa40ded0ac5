import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Plans',
  seePlans: 'See plans',
  headline: 'A coach for every game',
  period: {monthly: 'Monthly', yearly: 'Yearly'},
  price: {monthly: '{{price}} a month', yearly: '{{price}} a year'},
  trial: '{{days}} days free',
  trialThen: '{{days}} days free, then {{price}}',
  trialRule: 'The free trial is for new subscribers.',
  startTrial: 'Try {{plan}} free',
  subscribe: 'Get {{plan}}',
  switchTo: {
    monthly: 'Switch to {{plan}}, monthly',
    yearly: 'Switch to {{plan}}, yearly',
  },
  trialSwitch: {
    title: 'Switch during your trial?',
    now: 'Your free trial ends now, and the paid period of {{plan}} starts.',
    later: 'The paid period of {{plan}} starts when your free trial ends.',
    cost: 'It costs {{price}}.',
    confirm: 'Switch',
  },
  restore: 'Restore purchases',
  legal: {termsUrl: 'Terms of use', privacyUrl: 'Privacy policy'},
  continue: 'Continue',
  renewal:
    'Your store account is charged when you confirm, or when a free trial ends. The plan renews at that price until you cancel it in the store, at least a day before it renews.',
  noCharge:
    'Local mode: no money is charged. A plan bought here ends on its date, and does not renew.',
  storeOff:
    'Purchases are switched off: this server is not set up for your store.',
  phoneOnly:
    'Plans are sold in the phone app. A plan bought there works here too.',
  noOffers: 'The store has no plans on sale for your account right now.',
  billedElsewhere: {
    apple:
      'Your plan is billed by the App Store. Change it there, so that you do not pay twice.',
    google:
      'Your plan is billed by Google Play. Change it there, so that you do not pay twice.',
  },
  outcome: {
    purchased: 'Your purchase is complete.',
    pending:
      'The store is waiting for the payment to be approved. Your plan starts when it is.',
    deferred:
      'The store has your change. A lower plan or another period starts at your next renewal.',
    restored: 'Your plan is restored.',
    nothingToRestore: 'There is no running subscription to restore.',
  },
  error: {
    store:
      'The store could not complete this. Check your store account and try again.',
    unconfirmed:
      'The store has your purchase, but we could not confirm it yet. Nothing is lost: tap Restore purchases in a moment.',
  },
  renewalDate: {
    renews: 'Renews on {{date}}',
    ends: 'Ends on {{date}}',
    trialRenews: 'Free trial until {{date}}, then it renews',
    trialEnds: 'Free trial until {{date}}',
    ended: '{{plan}} has ended. Your reviews stay readable.',
  },
  current: 'Your plan',
  includes: {
    free: 'The full match list, stats and {{reviews}} reviews a month.',
    pro: 'A review after every game, unlimited questions, the full meta and the pro scene.',
    ultimate: 'Everything in Pro, plus draft help and live tips on your phone.',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    paywall: typeof strings;
  }
}
export const PAYWALL = registerStrings('paywall', strings);
