import {Plan} from '@gma/contract';
import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {billingFor, entitlementQuery} from '@core/billing';
import type {ScreenProps} from '@shared/routes';
import {
  AppText,
  Callout,
  PageFrame,
  PageScroll,
  QueryState,
} from '@shared/components';
import {LegalLinks} from '../components/LegalLinks';
import {PlanCard} from '../components/PlanCard';
import {Shop} from '../components/Shop';
import {PAYWALL} from '../strings';

export function PaywallScreen({route}: ScreenProps<'Paywall'>): ReactElement {
  const {t} = useTranslation(PAYWALL);
  const query = useQuery(entitlementQuery);
  const entitlement = query.data;
  const {reason, needed = 'pro'} = route.params ?? {};
  const rank = Plan.options.indexOf(entitlement?.plan ?? 'free');
  const [rankAtOpening] = useState(rank);
  const isLifted = rank > rankAtOpening && rank >= Plan.options.indexOf(needed);
  const intro = (
    <>
      {reason !== undefined && !isLifted && (
        <Callout accent="warning" icon="lock-outline" text={reason} />
      )}
      <AppText role="heading" variant="headline">
        {t('headline')}
      </AppText>
    </>
  );

  const billing = entitlement && billingFor(entitlement);
  const {active, store} = entitlement?.subscription ?? {};
  const otherStore =
    active && store !== 'local' && store !== billing?.store && store;
  if (billing && !otherStore) {
    return (
      <Shop
        billing={billing}
        entitlement={entitlement}
        intro={intro}
        needed={needed}
      />
    );
  }
  const whyNotSold = otherStore
    ? t(`billedElsewhere.${otherStore}`)
    : t(Platform.OS === 'web' ? 'phoneOnly' : 'storeOff');
  return (
    <PageFrame title={t('title')}>
      <PageScroll>
        {intro}
        <QueryState query={query}>
          {data => (
            <>
              <Callout icon="information-outline" text={whyNotSold} />
              {Plan.options.map(plan => (
                <PlanCard key={plan} plan={plan} entitlement={data} />
              ))}
            </>
          )}
        </QueryState>
        <LegalLinks />
      </PageScroll>
    </PageFrame>
  );
}
