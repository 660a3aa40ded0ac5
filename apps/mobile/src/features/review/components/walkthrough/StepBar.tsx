import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Button, Column, IconButton, Row} from '@shared/components';
import {colors, space} from '@shared/constants';
import {useBottomInset} from '@shared/hooks/useBottomInset';
import {gameClock} from '@shared/utils/format';
import type {Moment} from '../../services/moments';
import {REVIEW} from '../../strings';

/** How long before a moment Dota's replay is worth watching. */
const BUILD_UP_SEC = 20;

interface Props {
  moments: Moment[];
  index: number;
  onChoose: (index: number) => void;
}

export const StepBar = memo(function StepBarView({
  index,
  moments,
  onChoose,
}: Props): ReactElement {
  const {t} = useTranslation(REVIEW);
  const navigation = useNavigation();
  const count = moments.length;
  const moment = moments[index];
  const isLast = index >= count - 1;
  return (
    <Row style={[styles.bar, {paddingBottom: useBottomInset() + space.sm}]}>
      <IconButton
        icon="chevron-left"
        label={t('walk.earlier')}
        disabled={index === 0}
        onPress={() => onChoose(index - 1)}
      />
      <Column fill>
        {moment && (
          <>
            <AppText variant="label" maxFontSizeMultiplier={1.2}>
              {t('walk.place', {place: index + 1, count})}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.2}>
              {t('walk.replay', {
                time: gameClock(moment.timeSec - BUILD_UP_SEC),
              })}
            </AppText>
          </>
        )}
      </Column>
      <Column style={styles.next}>
        <Button
          label={t(isLast ? 'walk.done' : 'walk.next')}
          onPress={isLast ? navigation.goBack : () => onChoose(index + 1)}
        />
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  next: {minWidth: '36%'},
  bar: {
    paddingTop: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
