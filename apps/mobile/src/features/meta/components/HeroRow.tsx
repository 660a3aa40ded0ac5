import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, ArtTile, Column, ListRow} from '@shared/components';
import {useHeroLookup} from '@shared/queries/heroes';
import {signed} from '@shared/utils/format';

interface Props {
  heroId: number;
  caption?: string;
  figure?: string;
  /** In points, where more is better. */
  change?: number | null;
  testID?: string;
}

/** A hero with a figure, which opens Hero Detail. */
export function HeroRow({heroId, figure, change, ...row}: Props): ReactElement {
  const navigation = useNavigation();
  const {name, imageUrl} = useHeroLookup()(heroId);
  return (
    <ListRow
      {...row}
      title={name}
      leading={<ArtTile name={name} imageUrl={imageUrl} />}
      trailing={
        <Column gap="xs" style={styles.figures}>
          {figure ? <AppText variant="row">{figure}</AppText> : null}
          {typeof change === 'number' && (
            <AppText variant={figure ? 'caption' : 'row'} color={inkOf(change)}>
              {signed(change, 1)}
            </AppText>
          )}
        </Column>
      }
      onPress={() =>
        navigation.dispatch(StackActions.push('HeroDetail', {heroId}))
      }
    />
  );
}

function inkOf(change: number): 'good' | 'bad' | 'textSecondary' {
  if (Math.abs(change) < 0.05) {
    return 'textSecondary';
  }
  return change > 0 ? 'good' : 'bad';
}

const styles = StyleSheet.create({figures: {alignItems: 'flex-end'}});
