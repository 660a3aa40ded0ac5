import {useQuery} from '@tanstack/react-query';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Callout} from '@shared/components';
import {usePromptStage} from '../hooks/usePromptStage';
import {pushSettingsQuery, usePushPermission} from '../queries/settings';
import {NOTIFICATIONS} from '../strings';

/** A pending review's promise to notify, or why it cannot be kept. The first one calls up the permission prompt. */
export function NotifyPromise({text}: {text: string}): ReactElement {
  const {t} = useTranslation(NOTIFICATIONS);
  const [stage, setStage] = usePromptStage();
  const permission = usePushPermission();
  const isWanted = useQuery(pushSettingsQuery).data?.reviewReady ?? true;

  useEffect(() => {
    if (stage === 'early') {
      setStage('due');
    }
  }, [stage, setStage]);

  return isWanted ? (
    <Callout icon="bell-outline" text={text}>
      {permission === 'denied' && (
        <AppText color="primaryDeep">{t('pending.denied')}</AppText>
      )}
    </Callout>
  ) : (
    <Callout icon="bell-off-outline" text={t('pending.switchedOff')} />
  );
}
