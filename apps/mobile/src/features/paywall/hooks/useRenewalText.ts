import type {PlanSubscription} from '@gma/contract';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {COMMON} from '@shared/strings';
import {dotted} from '@shared/utils/format';
import {PAYWALL} from '../strings';

/** When a subscription renews or ends, in one line. */
export function useRenewalText(
  subscription: PlanSubscription | null | undefined,
): string | undefined {
  const {t} = useTranslation([PAYWALL, COMMON]);
  if (!subscription) {
    return undefined;
  }
  const {active, trial, renews, plan, period, expiresAt} = subscription;
  if (!active) {
    return t('renewalDate.ended', {plan: t(`common:plan.${plan}`)});
  }
  const inTrial = renews ? 'trialRenews' : 'trialEnds';
  const paid = renews ? 'renews' : 'ends';
  return dotted(
    t(`period.${period}`),
    t(`renewalDate.${trial ? inTrial : paid}`, {
      date: moment(expiresAt).format('D MMM YYYY'),
    }),
  );
}
