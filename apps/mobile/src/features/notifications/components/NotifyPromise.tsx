import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Callout} from '@shared/components';
import {usePushPermission} from '../queries/settings';
import {NOTIFICATIONS} from '../strings';
import {UnlessSwitchedOff} from './UnlessSwitchedOff';

/** A pending review's promise to notify, or why it cannot be kept. */
export function NotifyPromise(): ReactElement {
  const {t} = useTranslation(NOTIFICATIONS);
  const permission = usePushPermission();
  return (
    <UnlessSwitchedOff kind="review_ready">
      <Callout icon="bell-outline" text={t('pending.promise')}>
        {permission && permission !== 'granted' && (
          <AppText color="primaryDeep">{t('pending.inboxOnly')}</AppText>
        )}
      </Callout>
    </UnlessSwitchedOff>
  );
}
