import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ImportProgress} from '@features/matches/components/ImportProgress';
import {PublicDataSteps} from '@features/matches/components/PublicDataSteps';
import {Button, Column, Landing, Spinner} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import {COMMON} from '@shared/strings';
import {useImportCheck} from '../hooks/useImportCheck';
import {signOut} from '../services/signOut';
import {AUTH} from '../strings';

export function ImportCheckScreen(): ReactElement {
  const {t} = useTranslation([AUTH, COMMON]);
  const errorText = useErrorText();
  const {stage, retry, begin, skip} = useImportCheck();

  if (stage.name === 'starting') {
    return <Spinner />;
  }
  if (stage.name === 'importing') {
    return (
      <Landing headline={t('import.headline')} subline={t('import.subline')}>
        <ImportProgress status={stage.status} />
        <Button kind="link" label={t('import.background')} onPress={skip} />
      </Landing>
    );
  }
  const exits = (
    <>
      <Button kind="link" label={t('import.skip')} onPress={skip} />
      <Button
        kind="link"
        label={t('common:signOut')}
        onPress={() => void signOut()}
      />
    </>
  );
  if (stage.name === 'onHold') {
    return (
      <Landing headline={t('onHold.headline')} subline={t('onHold.subline')}>
        <Column gap="sm">
          <Button label={t('onHold.begin')} onPress={begin} />
          {exits}
        </Column>
      </Landing>
    );
  }
  const blocked = stage.name === 'blocked';
  return (
    <Landing
      headline={
        blocked
          ? t(`blocked.${stage.obstacle}.headline`)
          : t('common:error.title')
      }
      subline={
        blocked
          ? t(`blocked.${stage.obstacle}.subline`)
          : errorText(stage.error)
      }>
      {blocked && stage.obstacle !== 'sourceDown' && <PublicDataSteps />}
      <Column gap="sm">
        <Button label={t('common:retry')} onPress={retry} />
        {exits}
      </Column>
    </Landing>
  );
}
