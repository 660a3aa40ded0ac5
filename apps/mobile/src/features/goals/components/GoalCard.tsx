import type {Goal} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Chip,
  Column,
  ErrorNote,
  IconButton,
  ProgressBar,
  Row,
} from '@shared/components';
import {dotted} from '@shared/utils/format';
import {goalCalls, useGoalChange} from '../queries/goals';
import {GOALS} from '../strings';
import {GameChecks} from './GameChecks';
import {GameLink} from './GameLink';

const ACCENTS = {active: 'primary', met: 'good', archived: 'neutral'} as const;

interface Props {
  goal: Goal;
  onEdit: () => void;
}

export function GoalCard({goal, onEdit}: Props): ReactElement {
  const {t} = useTranslation(GOALS);
  const {label, status, measure, windowGames} = goal;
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
                  `${measure} ${goal.comparator === 'lte' ? '≤' : '≥'} ${goal.target}`,
                progress,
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
      {measure === null && status !== 'archived' ? (
        <Answers goal={goal} />
      ) : (
        <GameChecks games={goal.games} />
      )}
    </Card>
  );
}

function Answers({goal}: {goal: Goal}): ReactElement | null {
  const {t} = useTranslation(GOALS);
  const {mutate, error} = useGoalChange();
  if (goal.games.length === 0) {
    return null;
  }
  return (
    <Column gap="xs">
      <AppText variant="label">{t('answer')}</AppText>
      <ErrorNote error={error} />
      {goal.games.map(game => (
        <Row key={game.matchId} gap="xs">
          <Column fill>
            <GameLink game={game} trailing={false} />
          </Column>
          {[true, false].map(passed => (
            <Chip
              key={String(passed)}
              label={t(passed ? 'yes' : 'no')}
              chosen={game.passed === passed}
              onPress={() =>
                mutate(() => goalCalls.tick(goal.id, game.matchId, passed))
              }
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
