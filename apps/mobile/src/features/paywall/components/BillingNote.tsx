import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiError} from '@core/api';
import {UnconfirmedPurchase, type Outcome} from '@core/billing';
import {Button, Callout, ErrorNote} from '@shared/components';
import {PAYWALL} from '../strings';

interface Props {
  outcome?: Outcome;
  error: Error | null;
}

/** How the last call to the store ended. */
export function BillingNote({outcome, error}: Props): ReactElement | null {
  const {t} = useTranslation(PAYWALL);
  const navigation = useNavigation();
  if (error instanceof ApiError) {
    return <ErrorNote error={error} />;
  }
  if (error) {
    const kind = error instanceof UnconfirmedPurchase ? 'unconfirmed' : 'store';
    return <Callout accent="bad" text={t(`error.${kind}`)} />;
  }
  if (!outcome || outcome === 'cancelled') {
    return null;
  }
  const text = t(`outcome.${outcome}`);
  return outcome === 'purchased' || outcome === 'restored' ? (
    <>
      <Callout accent="good" icon="check-circle-outline" text={text} />
      <Button label={t('continue')} onPress={navigation.goBack} />
    </>
  ) : (
    <Callout icon="information-outline" text={text} />
  );
}
