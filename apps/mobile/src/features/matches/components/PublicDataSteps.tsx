import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, NumberedSteps} from '@shared/components';
import {MATCHES} from '../strings';

export function PublicDataSteps(): ReactElement {
  const {t} = useTranslation(MATCHES);
  return (
    <Card title={t('steps.title')}>
      <NumberedSteps
        steps={[
          t('steps.settings'),
          t('steps.social'),
          t('steps.expose'),
          t('steps.play'),
        ]}
      />
    </Card>
  );
}
