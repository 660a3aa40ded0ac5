import type {ImportStatus} from '@gma/contract';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ProgressBar, ProgressCard} from '@shared/components';
import {MATCHES} from '../strings';

/** A healthy source lists a player's games in a second or two. */
const SLOW_AFTER_MS = 10_000;

export function ImportProgress({status}: {status: ImportStatus}): ReactElement {
  const {t} = useTranslation(MATCHES);
  const {total, imported} = status;
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  const title =
    total > 0 ? t('import.importing', {count: total}) : t('import.looking');
  return (
    <ProgressCard title={title}>
      <ProgressBar label={title} value={imported / Math.max(1, total)} />
      <AppText color="textSecondary">
        {total > 0
          ? t('import.progress', {imported, total})
          : t(isSlow ? 'import.slow' : 'import.waiting')}
      </AppText>
    </ProgressCard>
  );
}
