import type {ScoreStory} from '@gma/contract';
import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Callout,
  Column,
  LineChart,
  ProgressBar,
  Row,
} from '@shared/components';
import {COACH} from '../strings';

/** The chart spans at least twice this, so that small swings look small. */
const GRID_STEP = 20;

export function ScoreParts({story}: {story: ScoreStory}): ReactElement {
  const {t} = useTranslation(COACH);
  return (
    <Column gap="md">
      {story.breakdown.map(({part, earned, available, detail}) => (
        <Column key={part} gap="xs">
          <Row spread>
            <AppText variant="row">{t(`score.part.${part}`)}</AppText>
            <AppText variant="label">
              {t('score.earned', {earned, available})}
            </AppText>
          </Row>
          <ProgressBar
            value={earned / available}
            label={t(`score.part.${part}`)}
          />
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </Column>
      ))}
      <Callout icon="lightbulb-on-outline" text={story.opportunity} />
      <History history={story.history} />
    </Column>
  );
}

function History({history}: Pick<ScoreStory, 'history'>): ReactElement | null {
  const {t} = useTranslation(COACH);
  if (history.length < 2) {
    return null;
  }
  const scores = history.map(({score}) => score);
  const low = Math.min(
    100 - 2 * GRID_STEP,
    GRID_STEP * Math.floor(Math.min(...scores) / GRID_STEP),
  );
  const high = Math.max(
    low + 2 * GRID_STEP,
    GRID_STEP * Math.ceil(Math.max(...scores) / GRID_STEP),
  );
  const dated = new Set(
    [0.1, 0.5, 0.9].map(share => Math.floor(share * (history.length - 1))),
  );
  return (
    <Column gap="xs">
      <AppText variant="row">{t('score.history')}</AppText>
      <LineChart
        height={120}
        points={scores.map((y, x) => ({x, y}))}
        yRange={[low, high]}
        yTicks={[low, (low + high) / 2, high].map(value => ({
          value,
          label: String(value),
        }))}
        xTicks={history.flatMap(({at}, value) =>
          dated.has(value) ? {value, label: moment(at).format('D MMM')} : [],
        )}
        label={t('score.chart', {
          first: scores[0] ?? 0,
          last: scores.at(-1) ?? 0,
          games: scores.length,
        })}
      />
    </Column>
  );
}
