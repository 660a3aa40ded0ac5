import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout} from '@shared/components';
import {importStatusQuery} from '../queries/importStatus';
import {MATCHES} from '../strings';
import {PublicDataSteps} from './PublicDataSteps';

/** Says why new games are not coming in. */
export function ImportNotices(): ReactElement | null {
  const {t} = useTranslation(MATCHES);
  const {data: status} = useQuery(importStatusQuery);
  if (status?.sourceDown) {
    return (
      <Callout
        accent="warning"
        icon="cloud-alert-outline"
        text={t('import.sourceDown')}
      />
    );
  }
  return status?.private ? (
    <>
      <Callout
        accent="warning"
        icon="eye-off-outline"
        text={t('import.private')}
      />
      <PublicDataSteps />
    </>
  ) : null;
}
