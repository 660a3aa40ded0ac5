import type {Focus} from '@gma/contract';
import upperFirst from 'lodash/upperFirst';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GameChecks} from '@features/goals/components/GameChecks';
import {
  AppText,
  Badge,
  Card,
  CardHeading,
  Column,
  Drill,
  Figure,
  NumberedSteps,
  Row,
} from '@shared/components';
import {colors, radius, space} from '@shared/constants';
import {COACH} from '../strings';

interface Props {
  focus: Focus;
  /** Off when a pattern card on the page has the same steps. */
  showsSteps: boolean;
}

export function FocusCard({focus, showsSteps}: Props): ReactElement {
  const {t} = useTranslation(COACH);
  return (
    <Card chosen role="region" aria-label={t('focus.title')}>
      <CardHeading
        overline={t('focus.title')}
        title={focus.title}
        badge={
          focus.week > 1 && (
            <Badge label={t('focus.week', {week: focus.week})} />
          )
        }
      />
      <Drill label={t('focus.drill')} text={focus.drill} />
      <Column gap="xs" style={styles.panel}>
        <AppText variant="row">{t('focus.thisWeek')}</AppText>
        <AppText color="textQuiet">{focus.standing}</AppText>
        <GameChecks games={focus.games} />
      </Column>
      <Column gap="sm" style={styles.panel}>
        <AppText variant="row">{focus.measure}</AppText>
        <Row top wrap>
          <Figure label={t('focus.baseline')} value={focus.baseline} />
          <Figure label={t('focus.peers')} value={focus.peers} />
          <Figure
            label={t('focus.target')}
            value={upperFirst(focus.target)}
            accent="primary"
          />
        </Row>
        <AppText variant="caption" color="textSecondary">
          {focus.aim}
        </AppText>
      </Column>
      <AppText color="textQuiet">{focus.why}</AppText>
      {showsSteps && <NumberedSteps steps={focus.steps} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: space.md,
    borderRadius: radius.group,
    backgroundColor: colors.card,
  },
});
