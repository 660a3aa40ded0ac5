import type {GameCheck, Goal} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Chip,
  Column,
  Disclosure,
  ErrorNote,
  Row,
} from '@shared/components';
import {goalCalls, useGoalChange} from '../queries/goals';
import {GOALS} from '../strings';
import {GameLink} from './GameLink';

/** With less room than this for the game, Yes and No go under it. */
const GAME_WIDTH = 190;

/** Yes and No for each game of the window, newest first, with older games folded away. */
export function GoalAnswers({goal}: {goal: Goal}): ReactElement | null {
  const {t} = useTranslation(GOALS);
  const {mutate, error} = useGoalChange();
  const {answers, windowGames, status} = goal;
  if (answers.length === 0) {
    return null;
  }
  const older = answers.slice(windowGames);
  const rowOf = (game: GameCheck): ReactElement => (
    <Row key={game.matchId} wrap gap="xs" testID={`answer-${game.matchId}`}>
      <View style={styles.game}>
        <GameLink game={game} trailing={false} />
      </View>
      <Row gap="xs">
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
    </Row>
  );
  return (
    <Column gap="sm">
      <AppText variant="label">
        {t(status === 'met' ? 'answerSince' : 'answer')}
      </AppText>
      <ErrorNote error={error} />
      {answers.slice(0, windowGames).map(rowOf)}
      {older.length > 0 && (
        <Disclosure label={t('older', {count: older.length})}>
          {older.map(rowOf)}
        </Disclosure>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  game: {flexGrow: 1, flexShrink: 1, flexBasis: GAME_WIDTH},
});
