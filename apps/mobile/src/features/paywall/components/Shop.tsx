import {
  BillingPeriod,
  PaidPlan,
  type Entitlement,
  type PlanSubscription,
} from '@gma/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import union from 'lodash/union';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isRunning,
  type BillingService,
  type Offer,
  type Outcome,
} from '@core/billing';
import {
  AppText,
  Button,
  Callout,
  Chip,
  PageFrame,
  PageScroll,
  Row,
  Spinner,
} from '@shared/components';
import {COMMON} from '@shared/strings';
import {PAYWALL} from '../strings';
import {BillingNote} from './BillingNote';
import {LegalLinks} from './LegalLinks';
import {OfferButton} from './OfferButton';
import {PlanCard} from './PlanCard';
import {TrialSwitchDialog} from './TrialSwitchDialog';

type Order = Offer | 'restore';

interface Props {
  billing: BillingService;
  entitlement: Entitlement;
  intro: ReactNode;
  /** The plan that the player came for, which leads. */
  needed: PaidPlan;
}

/** The Paywall where plans can be bought. */
export function Shop({
  billing,
  entitlement,
  intro,
  needed,
}: Props): ReactElement {
  const {t} = useTranslation([PAYWALL, COMMON]);
  const {subscription, trialUsed} = entitlement;
  const running = subscription?.active ? subscription : null;
  const [period, setPeriod] = useState(running?.period ?? 'monthly');
  const offers = useQuery({
    queryKey: ['offers', billing.store, trialUsed],
    queryFn: () => billing.getOffers(),
    staleTime: 0,
  });
  const order = useMutation<Outcome, Error, Order>({
    mutationFn: wanted =>
      wanted === 'restore'
        ? billing.restore()
        : billing.purchase(wanted.plan, wanted.period),
  });
  const [trialSwitch, setTrialSwitch] = useState<{
    offer: Offer;
    trial: PlanSubscription;
  }>();
  const [isAsking, setAsking] = useState(false);
  function choose(offer: Offer): void {
    if (running?.trial) {
      setTrialSwitch({offer, trial: running});
      setAsking(true);
    } else {
      order.mutate(offer);
    }
  }
  const hasResult =
    order.isError || (order.data ?? 'cancelled') !== 'cancelled';
  const isLocal = billing.store === 'local';

  return (
    <PageFrame
      title={t('title')}
      footer={
        hasResult && <BillingNote outcome={order.data} error={order.error} />
      }>
      <PageScroll>
        {intro}
        {isLocal && <Callout icon="flask-outline" text={t('noCharge')} />}
        <Row>
          {BillingPeriod.options.map(each => (
            <Chip
              key={each}
              label={t(`period.${each}`)}
              chosen={each === period}
              onPress={() => setPeriod(each)}
            />
          ))}
        </Row>
        {offers.isPending && <Spinner />}
        {offers.data?.length === 0 && <Callout text={t('noOffers')} />}
        {offers.isError && !offers.data && (
          <>
            <BillingNote error={offers.error} />
            <Button
              kind="quiet"
              label={t('common:retry')}
              onPress={() => void offers.refetch()}
            />
          </>
        )}
        {union([needed], PaidPlan.options).map(plan => {
          const offer = offers.data?.find(
            each => each.plan === plan && each.period === period,
          );
          return (
            <PlanCard key={plan} plan={plan} entitlement={entitlement}>
              {offer && !isRunning(offer, entitlement) && (
                <OfferButton
                  offer={offer}
                  isSwitch={running !== null}
                  busy={order.isPending && order.variables === offer}
                  disabled={order.isPending}
                  onPress={() => choose(offer)}
                />
              )}
            </PlanCard>
          );
        })}
        <PlanCard plan="free" entitlement={entitlement} />
        <Button
          kind="link"
          label={t('restore')}
          busy={order.isPending && order.variables === 'restore'}
          disabled={order.isPending}
          onPress={() => order.mutate('restore')}
        />
        <AppText variant="caption" color="textSecondary" centered>
          {isLocal ? t('trialRule') : `${t('trialRule')} ${t('renewal')}`}
        </AppText>
        <LegalLinks />
      </PageScroll>
      {trialSwitch && (
        <TrialSwitchDialog
          {...trialSwitch}
          visible={isAsking}
          onConfirm={() => {
            setAsking(false);
            order.mutate(trialSwitch.offer);
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </PageFrame>
  );
}
