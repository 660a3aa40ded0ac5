import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {push} from '@core/push';
import {AppText, Button, Callout, ErrorNote, Row} from '@shared/components';
import {usePermissionRequest, usePushPermission} from '../queries/settings';
import {NOTIFICATIONS} from '../strings';

/** What stands between this device and a notification, and the way past it. */
export function PermissionNotice(): ReactElement | null {
  const {t} = useTranslation(NOTIFICATIONS);
  const permission = usePushPermission();
  const {openSystemSettings} = push;
  const {mutate: ask, isPending, error} = usePermissionRequest();
  if (permission === 'unasked') {
    return (
      <Callout icon="bell-outline" title={t('ask.title')} text={t('ask.text')}>
        <ErrorNote error={error} />
        <Row>
          <Button
            label={t('ask.allow')}
            busy={isPending}
            onPress={() => ask()}
          />
        </Row>
      </Callout>
    );
  }
  if (permission !== 'denied') {
    return null;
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
