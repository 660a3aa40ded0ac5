import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, PageFrame} from '@shared/components';
import {LIVE} from '../strings';

export function LiveScreen(): ReactElement {
  const {t} = useTranslation(LIVE);
  return (
    <PageFrame title={t('title')}>
      <EmptyState
        icon="access-point"
        title={t('empty.title')}
        hint={t('empty.hint')}
      />
    </PageFrame>
  );
}
