import {NotificationKind} from '@gma/contract';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {push, PUSH_KINDS} from '@core/push';
import {AppText, Button, Card, Column, ErrorNote} from '@shared/components';
import {NOTIFICATIONS} from '../strings';

export function TestNotifications(): ReactElement {
  const {t} = useTranslation([NOTIFICATIONS, PUSH_KINDS]);
  const {mutate: fire, error} = useMutation({mutationFn: push.fireTest});
  return (
    <Card>
      <Column>
        <AppText variant="row">{t('test.title')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('test.about')}
        </AppText>
      </Column>
      {NotificationKind.options.map(kind => (
        <Button
          key={kind}
          kind="quiet"
          label={t('test.kind', {kind: t(`pushKinds:${kind}`)})}
          onPress={() => fire(kind)}
        />
      ))}
      <ErrorNote error={error} />
    </Card>
  );
}
