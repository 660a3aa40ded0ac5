import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, PageFrame} from '@shared/components';
import {META} from '../strings';

export function MetaScreen(): ReactElement {
  const {t} = useTranslation(META);
  return (
    <PageFrame title={t('title')}>
      <EmptyState
        icon="podium"
        title={t('empty.title')}
        hint={t('empty.hint')}
      />
    </PageFrame>
  );
}
