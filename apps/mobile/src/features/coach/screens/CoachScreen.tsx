import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, PageFrame} from '@shared/components';
import {COACH} from '../strings';

export function CoachScreen(): ReactElement {
  const {t} = useTranslation(COACH);
  return (
    <PageFrame title={t('title')}>
      <EmptyState
        icon="whistle-outline"
        title={t('empty.title')}
        hint={t('empty.hint')}
      />
    </PageFrame>
  );
}
