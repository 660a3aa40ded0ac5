import {LINEUP_LIMITS, type Lineup, type LiveDraft} from '@gma/contract';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import without from 'lodash/without';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Card,
  HeroImage,
  IconButton,
  Row,
  Touchable,
} from '@shared/components';
import {TOUCH_TARGET} from '@shared/constants';
import {useHeroLookup} from '@shared/queries/heroes';
import type {Choosing} from '../queries/session';
import {LIVE} from '../strings';
import {HeroSheet} from './HeroSheet';

const LISTS = ['enemies', 'allies', 'bans'] as const;

export function LineupCard({
  draft: {seen, heroId},
  choosing: {choices, choose},
}: {
  draft: LiveDraft;
  choosing: Choosing;
}): ReactElement {
  const {t} = useTranslation(LIVE);
  const heroOf = useHeroLookup();
  const [list, setList] = useState<keyof Lineup>('enemies');
  const [isAdding, setAdding] = useState(false);
  const known = compact([heroId, ...LISTS.flatMap(each => seen[each])]);

  return (
    <Card>
      <AppText variant="caption" color="textSecondary">
        {t('lineup.hint')}
      </AppText>
      <View>
        {LISTS.map(each => {
          const tapped = difference(choices[each], known);
          return (
            <Row key={each} gap="xs">
              <AppText variant="label" style={styles.name}>
                {t(`lineup.${each}`)}
              </AppText>
              <Row fill wrap style={styles.heroes}>
                {seen[each].map(id => (
                  <View
                    key={id}
                    role="img"
                    aria-label={heroOf(id).name}
                    style={styles.hero}>
                    <HeroImage heroId={id} />
                  </View>
                ))}
                {tapped.map(id => (
                  <Touchable
                    key={id}
                    aria-label={t('lineup.remove', {name: heroOf(id).name})}
                    onPress={() => choose({[each]: without(tapped, id)})}
                    style={styles.hero}>
                    <HeroImage heroId={id} />
                  </Touchable>
                ))}
                {seen[each].length + tapped.length < LINEUP_LIMITS[each] && (
                  <IconButton
                    icon="plus"
                    label={t(`lineup.add.${each}`)}
                    onPress={() => {
                      setList(each);
                      setAdding(true);
                    }}
                  />
                )}
              </Row>
            </Row>
          );
        })}
      </View>
      <HeroSheet
        visible={isAdding}
        title={t(`lineup.add.${list}`)}
        taken={[...known, ...LISTS.flatMap(each => choices[each])]}
        onClose={() => setAdding(false)}
        onChoose={id => {
          choose({[list]: [...difference(choices[list], known), id]});
          setAdding(false);
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  name: {minWidth: 64},
  heroes: {gap: 0},
  hero: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
