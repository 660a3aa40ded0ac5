import type {Pictures, ReviewContent} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Path} from 'react-native-svg';
import {
  AppText,
  Badge,
  Column,
  Disclosure,
  HeroImage,
  LineChart,
  Row,
  type ChartScale,
} from '@shared/components';
import {colors} from '@shared/constants';
import {useHeroLookup} from '@shared/queries/heroes';
import {gameClock, grouped} from '@shared/utils/format';
import {OUTCOME_ACCENTS} from '../../services/outcomes';
import {REVIEW} from '../../strings';
import {EvidenceCard} from './EvidenceCard';
import {LaneFigures} from './LaneFigures';

const TIME_TICKS = [0, 3, 6, 9].map(value => ({
  value,
  label: gameClock(value * 60),
}));

export function LaneCard({
  review: {depth, lane, laneNotes, pictures},
}: {
  review: ReviewContent;
}): ReactElement | null {
  const {t} = useTranslation(REVIEW);
  // The summary has already said that there is no replay.
  if (depth === 'scoreboard') {
    return null;
  }
  return (
    <EvidenceCard
      title={t('lane.title')}
      badge={
        lane?.outcome && (
          <Badge
            label={t(`lane.outcome.${lane.outcome}`)}
            accent={OUTCOME_ACCENTS[lane.outcome]}
          />
        )
      }>
      <AppText color="textQuiet">{lane?.summary ?? laneNotes}</AppText>
      {pictures?.laneCurves && <LaneCurves {...pictures.laneCurves} />}
      {lane && lane.figures.length > 0 && (
        <Disclosure label={t('lane.figures')}>
          <LaneFigures figures={lane.figures} />
        </Disclosure>
      )}
    </EvidenceCard>
  );
}

function LaneCurves({
  own,
  enemy,
}: NonNullable<Pictures['laneCurves']>): ReactElement {
  const {t} = useTranslation(REVIEW);
  const heroOf = useHeroLookup();
  const namesOf = (heroIds: number[]): string =>
    heroIds.map(id => heroOf(id).name).join(', ');
  const totalOf = (gold: number[]): string => grouped(gold.at(-1) ?? 0);
  const thousands = Math.ceil(Math.max(1, ...own.gold, ...enemy.gold) / 1000);
  const drawEnemy = ({x, y}: ChartScale): ReactElement => (
    <Path
      d={`M${enemy.gold.map((gold, minute) => `${x(minute)},${y(gold)}`).join(' ')}`}
      fill="none"
      stroke={colors.bad}
      strokeWidth={2}
      strokeDasharray="5 3"
    />
  );
  const sides = [
    {...own, ink: 'primary'},
    {...enemy, ink: 'bad'},
  ] as const;
  return (
    <Column gap="sm">
      <Row aria-hidden spread wrap>
        {sides.map(({heroIds, gold, ink}) => (
          <Row key={ink} gap="xs">
            {heroIds.map(heroId => (
              <HeroImage key={heroId} heroId={heroId} size={24} />
            ))}
            <AppText variant="chip" bold color={ink}>
              {t('lane.gold', {gold: totalOf(gold)})}
            </AppText>
          </Row>
        ))}
      </Row>
      <LineChart
        label={t('lane.curves', {
          own: namesOf(own.heroIds),
          ownGold: totalOf(own.gold),
          enemy: namesOf(enemy.heroIds),
          enemyGold: totalOf(enemy.gold),
        })}
        points={own.gold.map((y, x) => ({x, y}))}
        height={120}
        yRange={[0, thousands * 1000]}
        yTicks={[0, thousands / 2, thousands].map(count => ({
          value: count * 1000,
          label: count === 0 ? '0' : t('lane.thousands', {count}),
        }))}
        xTicks={TIME_TICKS}
        inFront={drawEnemy}
      />
    </Column>
  );
}
