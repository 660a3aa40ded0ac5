import {Bracket} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStoredState} from '@core/storage';
import {Button, PageFrame, QueryState, Row} from '@shared/components';
import {space} from '@shared/constants';
import {BracketPicker} from '../components/BracketPicker';
import {hasFigures} from '../components/DataNote';
import {HeroIndex} from '../components/HeroIndex';
import {TierList} from '../components/TierList';
import {useMeta} from '../hooks/useMeta';
import {META} from '../strings';

/** Null follows the player's own rank. */
const ChosenBracket = Bracket.nullable();

export function MetaScreen(): ReactElement {
  const {t} = useTranslation(META);
  const navigation = useNavigation();
  const [bracket, setBracket] = useStoredState(
    'metaBracket',
    ChosenBracket,
    null,
  );
  const [search, setSearch] = useState('');
  const query = useMeta(bracket);
  return (
    <PageFrame title={t('title')}>
      <Row spread wrap style={styles.controls}>
        <BracketPicker
          bracket={bracket ?? query.data?.bracket ?? null}
          onChange={setBracket}
        />
        <Button
          kind="link"
          icon="trophy-outline"
          label={t('proScene')}
          onPress={() => navigation.navigate('ProScene')}
        />
      </Row>
      <QueryState query={query}>
        {meta =>
          hasFigures(meta) ? (
            <TierList meta={meta} search={search} onSearch={setSearch} />
          ) : (
            <HeroIndex status={meta} />
          )
        }
      </QueryState>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: space.lg, paddingVertical: space.sm},
});
