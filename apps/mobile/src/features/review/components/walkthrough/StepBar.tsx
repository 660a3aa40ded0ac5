import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Button, Column, IconButton, Row} from '@shared/components';
import {colors, space} from '@shared/constants';
import {useBottomInset} from '@shared/hooks/useBottomInset';
import {REVIEW} from '../../strings';

interface Props {
  index: number;
  count: number;
  onChoose: (index: number) => void;
}

export const StepBar = memo(function StepBarView({
  index,
  count,
  onChoose,
}: Props): ReactElement {
  const {t} = useTranslation(REVIEW);
  const navigation = useNavigation();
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
        <AppText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={1.4}>
          {count > 0 && t('walk.place', {place: index + 1, count})}
        </AppText>
      </Column>
      <Column fill>
        <Button
          label={t(isLast ? 'walk.done' : 'walk.next')}
          onPress={isLast ? navigation.goBack : () => onChoose(index + 1)}
        />
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  bar: {
    paddingTop: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
