import {Plan, type PlanSubscription} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Offer} from '@core/billing';
import {ConfirmDialog} from '@shared/components';
import {COMMON} from '@shared/strings';
import {PAYWALL} from '../strings';

interface Props {
  visible: boolean;
  trial: PlanSubscription;
  offer: Offer;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Warns that a change of plan during the free trial starts the paid period. */
export function TrialSwitchDialog({
  trial,
  offer,
  ...dialog
}: Props): ReactElement {
  const {t} = useTranslation([PAYWALL, COMMON]);
  const isUpgrade =
    Plan.options.indexOf(offer.plan) > Plan.options.indexOf(trial.plan);
  // The App Store keeps any other change for the next renewal.
  const start = trial.store === 'apple' && !isUpgrade ? 'later' : 'now';
  const text = t(`trialSwitch.${start}`, {
    plan: t(`common:plan.${offer.plan}`),
  });
  const price = offer.price && t(`price.${offer.period}`, {price: offer.price});
  return (
    <ConfirmDialog
      {...dialog}
      title={t('trialSwitch.title')}
      text={price ? `${text} ${t('trialSwitch.cost', {price})}` : text}
      confirmLabel={t('trialSwitch.confirm')}
    />
  );
}
