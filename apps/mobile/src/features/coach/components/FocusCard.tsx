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
  HeroImage,
  Row,
} from '@shared/components';
import {dotted} from '@shared/utils/format';
import {colors, radius, space} from '@shared/constants';
import {COACH} from '../strings';

export function FocusCard({focus}: {focus: Focus}): ReactElement {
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
      <AppText color="textQuiet">
        {[focus.why, focus.cause].filter(Boolean).join(' ')}
      </AppText>
      {focus.misses !== null && (
        <AppText color="textQuiet">{focus.misses}</AppText>
      )}
      <Drill
        label={dotted(t('focus.drill'), focus.drillLabel)}
        text={focus.drill}
      />
      {focus.heroAdvice !== null && <AppText>{focus.heroAdvice}</AppText>}
      <Targets focus={focus} />
      <Column gap="xs" style={styles.panel}>
        <AppText variant="row">{t('focus.soFar')}</AppText>
        <AppText color="textQuiet">{focus.standing}</AppText>
        <GameChecks games={focus.games} />
      </Column>
    </Card>
  );
}

function Targets({focus}: {focus: Focus}): ReactElement {
  const {t} = useTranslation(COACH);
  return (
    <Column gap="sm" style={styles.panel}>
      <AppText variant="row">{focus.measure}</AppText>
      <Row top wrap>
        <Figure label={t('focus.baseline')} value={focus.baseline} />
        <Figure
          label={t(focus.isRecorded ? 'focus.ownBest' : 'focus.peers')}
          value={focus.peers}
        />
        {focus.targets.length === 0 && (
          <Figure
            label={t('focus.target')}
            value={upperFirst(focus.target)}
            accent="primary"
          />
        )}
      </Row>
      {focus.targets.length > 0 && (
        <AppText variant="overline" color="textSecondary">
          {t('focus.target')}
        </AppText>
      )}
      {focus.targets.map(({heroId, label, target}) => (
        <Row key={label} accessible aria-label={`${label}: ${target}`}>
          {heroId !== null && <HeroImage heroId={heroId} size={28} />}
          <Column fill>
            <AppText>{label}</AppText>
          </Column>
          <AppText variant="row" color="primary">
            {target}
          </AppText>
        </Row>
      ))}
      <AppText variant="caption" color="textSecondary">
        {focus.aim}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: space.md,
    borderRadius: radius.group,
    backgroundColor: colors.card,
  },
});
