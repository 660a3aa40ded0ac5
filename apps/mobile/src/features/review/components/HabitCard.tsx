import type {HabitPlan} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Column,
  Drill,
  Glyph,
  Row,
} from '@shared/components';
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
      <Drill label={t('habit.drill')} text={plan.drill} />
    </Card>
  );
}
