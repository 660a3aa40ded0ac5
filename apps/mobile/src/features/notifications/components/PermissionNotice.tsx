import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {push} from '@core/push';
import {AppText, Button, Callout, Row} from '@shared/components';
import {usePushPermission} from '../queries/settings';
import {NOTIFICATIONS} from '../strings';
import {PermissionAsk} from './PermissionAsk';

/** What stands between this device and a notification, and the way past it. */
export function PermissionNotice(): ReactElement | null {
  const {t} = useTranslation(NOTIFICATIONS);
  const permission = usePushPermission();
  const {openSystemSettings} = push;
  if (permission !== 'denied') {
    return permission === 'unasked' ? <PermissionAsk /> : null;
  }
  return (
    <Callout
      accent="warning"
      icon="bell-off-outline"
      title={t('denied.title')}
      text={t('denied.text')}>
      {openSystemSettings ? (
        <Row>
          <Button
            kind="quiet"
            label={t('denied.open')}
            onPress={() => void openSystemSettings()}
          />
        </Row>
      ) : (
        <AppText color="warning">{t('denied.browser')}</AppText>
      )}
    </Callout>
  );
}
