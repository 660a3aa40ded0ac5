import {plainNumber, type Goal} from '@gma/contract';
import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Column,
  IconButton,
  ProgressBar,
  Row,
} from '@shared/components';
import {dotted} from '@shared/utils/format';
import {GOALS} from '../strings';
import {GameChecks} from './GameChecks';
import {GoalAnswers} from './GoalAnswers';

const ACCENTS = {active: 'primary', met: 'good', archived: 'neutral'} as const;

interface Props {
  goal: Goal;
  onEdit: () => void;
}

export function GoalCard({goal, onEdit}: Props): ReactElement {
  const {t} = useTranslation(GOALS);
  const {label, status, measure, windowGames, metAt} = goal;
  const isAnswered = measure === null && status !== 'archived';
  const passed = Math.round(goal.progress * windowGames);
  const progress = t('progress', {passed, windowGames});
  return (
    <Card role="group" aria-label={label}>
      <Row top>
        <Column fill gap="xs">
          <AppText variant="cardTitle">{label}</AppText>
          <Row wrap>
            <Badge label={t(`status.${status}`)} accent={ACCENTS[status]} />
            <AppText variant="caption" color="textSecondary">
              {dotted(
                goal.isNamed &&
                  measure !== null &&
                  `${measure} ${goal.comparator === 'lte' ? '≤' : '≥'} ${plainNumber(goal.target)}`,
                metAt
                  ? t('metOn', {date: moment(metAt).format('D MMM YYYY')})
                  : progress,
              )}
            </AppText>
          </Row>
        </Column>
        <IconButton
          icon="pencil-outline"
          label={t('editNamed', {label})}
          onPress={onEdit}
        />
      </Row>
      <ProgressBar
        value={goal.progress}
        label={progress}
        accent={ACCENTS[status]}
      />
      <AppText color="textQuiet">{goal.note}</AppText>
      {(!isAnswered || status === 'met') && <GameChecks games={goal.games} />}
      {isAnswered && <GoalAnswers goal={goal} />}
    </Card>
  );
}
