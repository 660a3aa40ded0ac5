import type {HabitPlan} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Badge, Card, Column, Glyph, Row} from '@shared/components';
import {colors, radius, space} from '@shared/constants';
import {REVIEW} from '../strings';

export function HabitCard({plan}: {plan: HabitPlan}): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <Card chosen role="region" aria-label={t('habit.title')}>
      <Column gap="xs">
        <Row gap="xs">
          <Glyph name="target" size={16} color="primary" />
          <AppText role="heading" variant="overline" color="primary">
            {t('habit.title')}
          </AppText>
        </Row>
        <AppText variant="title">{plan.title}</AppText>
        <AppText color="textQuiet">{plan.evidence}</AppText>
      </Column>
      {plan.recurrence !== null && (
        <Row>
          <Badge accent="warning" icon="repeat" label={plan.recurrence} />
        </Row>
      )}
      <Column gap="xs" style={styles.drill}>
        <AppText variant="overline" color="primaryTint">
          {t('habit.drill')}
        </AppText>
        <AppText variant="row" color="onFill">
          {plan.drill}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  drill: {
    padding: space.md,
    borderRadius: radius.group,
    backgroundColor: colors.primary,
  },
});
