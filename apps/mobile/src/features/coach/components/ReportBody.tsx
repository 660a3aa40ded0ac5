import type {WeeklyReport} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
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
  ItemRow,
  PageScroll,
  Row,
} from '@shared/components';
import {useHeroLookup} from '@shared/queries/heroes';
import {COMMON} from '@shared/strings';
import {dotted, percent, signed} from '@shared/utils/format';
import {weekInWords} from '../services/wording';
import {COACH} from '../strings';
import {CauseCard} from './CauseCard';
import {MarkedLine} from './MarkedLine';

const GRADES = {
  met: 'good',
  closer: 'warning',
  missed: 'bad',
  untested: 'neutral',
} as const;

export function ReportBody({report}: {report: WeeklyReport}): ReactElement {
  const {t} = useTranslation([COACH, COMMON]);
  const navigation = useNavigation();
  const heroOf = useHeroLookup();
  const {focusVerdict: verdict, nextFocus, bestGame, bestMatchId} = report;
  return (
    <PageScroll>
      <Summary report={report} />
      {verdict && (
        <Card role="region" aria-label={t('report.verdict')}>
          <CardHeading
            overline={t('report.verdict')}
            title={verdict.title}
            badge={
              <Badge
                label={t(`report.grade.${verdict.grade}`)}
                accent={GRADES[verdict.grade]}
              />
            }
          />
          <Column gap="xs">
            <AppText variant="row">{verdict.target}</AppText>
            <AppText color="textQuiet">{verdict.text}</AppText>
          </Column>
          <GameChecks games={verdict.games} />
          {nextFocus?.retired && (
            <AppText color="textQuiet">{nextFocus.retired}</AppText>
          )}
        </Card>
      )}
      <CauseCard title={t('report.losses')} causes={report.lossCauses} />
      <CauseCard title={t('report.wins')} causes={report.winCauses} />
      {nextFocus && (
        <Card chosen role="region" aria-label={t('report.next')}>
          <CardHeading
            overline={t('report.next')}
            title={nextFocus.title}
            badge={<Badge label={t(`report.step.${nextFocus.step}`)} />}
          />
          <Column gap="xs">
            <AppText variant="row">{nextFocus.target}</AppText>
            <AppText color="textQuiet">{nextFocus.reason}</AppText>
          </Column>
          {nextFocus.drill !== null && (
            <Drill label={t('focus.drill')} text={nextFocus.drill} />
          )}
        </Card>
      )}
      {report.games > 0 && (
        <>
          <Changes
            title={t('report.improved')}
            lines={report.improved}
            empty={t('report.nothingImproved')}
            isBetter
          />
          <Changes
            title={t('report.needsWork')}
            lines={report.needsWork}
            empty={t('report.nothingWorse')}
            isBetter={false}
          />
        </>
      )}
      {bestGame && bestMatchId !== null && (
        <Card title={t('report.best')}>
          <ItemRow
            leading={<HeroImage heroId={bestGame.heroId} />}
            title={heroOf(bestGame.heroId).name}
            caption={dotted(
              t(`common:result.${bestGame.result}`),
              bestGame.text,
            )}
            onPress={() =>
              navigation.navigate('MatchDetail', {matchId: bestMatchId})
            }
          />
        </Card>
      )}
      {!bestGame && bestMatchId !== null && (
        <AppText color="textQuiet">{t('report.noBest')}</AppText>
      )}
    </PageScroll>
  );
}

function Summary({report}: {report: WeeklyReport}): ReactElement {
  const {t} = useTranslation(COACH);
  const {games, score, scoreChange, scoreNote} = report;
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="overline" color="textSecondary">
          {weekInWords(report.weekStart)}
        </AppText>
        <AppText role="heading" variant="title">
          {report.headline}
        </AppText>
      </Column>
      {games === 0 ? (
        <AppText color="textQuiet">{t('report.noGames')}</AppText>
      ) : (
        <Row top wrap>
          <Figure label={t('report.games')} value={String(games)} />
          <Figure label={t('report.winRate')} value={percent(report.winRate)} />
          {score !== null && (
            <Figure
              label={t('report.score')}
              value={
                scoreChange ? `${score} (${signed(scoreChange)})` : `${score}`
              }
            />
          )}
        </Row>
      )}
      {scoreNote !== null && <AppText color="textQuiet">{scoreNote}</AppText>}
    </Card>
  );
}

interface ChangesProps {
  title: string;
  lines: string[];
  empty: string;
  isBetter: boolean;
}

function Changes({title, lines, empty, isBetter}: ChangesProps): ReactElement {
  return (
    <Card title={title}>
      {lines.map(line => (
        <MarkedLine key={line} text={line} isBetter={isBetter} />
      ))}
      {lines.length === 0 && <AppText color="textSecondary">{empty}</AppText>}
    </Card>
  );
}
