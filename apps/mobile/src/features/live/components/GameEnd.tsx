import type {LiveEnd} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Card} from '@shared/components';
import {LIVE} from '../strings';

export function GameEnd({end}: {end: LiveEnd}): ReactElement {
  const {t} = useTranslation(LIVE);
  const navigation = useNavigation();
  return (
    <Card title={t(`end.${end.result ?? 'unknown'}`)}>
      <AppText>{t(end.matchId ? 'end.importing' : 'end.noMatch')}</AppText>
      {end.matchId !== null && (
        <Button
          label={t('end.seeMatches')}
          onPress={() => navigation.navigate('Home', {screen: 'Matches'})}
        />
      )}
    </Card>
  );
}
