import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiError} from '@core/api';
import {
  UnconfirmedPurchase,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '@core/billing';
import {Callout, ErrorNote} from '@shared/components';
import {PAYWALL} from '../strings';

interface Props {
  outcome?: PurchaseOutcome | RestoreOutcome;
  error: Error | null;
}

/** How the last call to the store ended. */
export function BillingNote({outcome, error}: Props): ReactElement | null {
  const {t} = useTranslation(PAYWALL);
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
  const isDone = outcome === 'purchased' || outcome === 'restored';
  return (
    <Callout
      accent={isDone ? 'good' : 'primary'}
      icon={isDone ? 'check-circle-outline' : 'information-outline'}
      text={t(`outcome.${outcome}`)}
    />
  );
}
