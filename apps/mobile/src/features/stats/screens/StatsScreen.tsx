import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, PageFrame} from '@shared/components';
import {STATS} from '../strings';

export function StatsScreen(): ReactElement {
  const {t} = useTranslation(STATS);
  return (
    <PageFrame title={t('title')}>
      <EmptyState
        icon="chart-box-outline"
        title={t('empty.title')}
        hint={t('empty.hint')}
      />
    </PageFrame>
  );
}
