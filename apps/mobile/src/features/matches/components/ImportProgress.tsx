import type {ImportStatus} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ProgressBar, ProgressCard} from '@shared/components';
import {MATCHES} from '../strings';

export function ImportProgress({status}: {status: ImportStatus}): ReactElement {
  const {t} = useTranslation(MATCHES);
  const {total, imported} = status;
  const title =
    total > 0 ? t('import.importing', {count: total}) : t('import.looking');
  return (
    <ProgressCard title={title}>
      <ProgressBar label={title} value={imported / Math.max(1, total)} />
      <AppText color="textSecondary">
        {total > 0
          ? t('import.progress', {imported, total})
          : t('import.waiting')}
      </AppText>
    </ProgressCard>
  );
}
