import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Offer} from '@core/billing';
import {AppText, Button} from '@shared/components';
import {COMMON} from '@shared/strings';
import {PAYWALL} from '../strings';

interface Props {
  offer: Offer;
  /** True when it would take the place of a running subscription. */
  isSwitch: boolean;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function OfferButton({offer, isSwitch, ...rest}: Props): ReactElement {
  const {t} = useTranslation([PAYWALL, COMMON]);
  const {period, trialDays: days} = offer;
  const plan = t(`common:plan.${offer.plan}`);
  const price = offer.price && t(`price.${period}`, {price: offer.price});
  const withTrial = price ? t('trialThen', {days, price}) : t('trial', {days});
  const terms = days > 0 ? withTrial : price;
  const start = t(days > 0 ? 'startTrial' : 'subscribe', {plan});
  return (
    <>
      {terms ? <AppText variant="row">{terms}</AppText> : null}
      <Button
        {...rest}
        label={isSwitch ? t(`switchTo.${period}`, {plan}) : start}
      />
    </>
  );
}
