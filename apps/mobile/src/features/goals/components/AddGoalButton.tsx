import type {GoalSuggestion} from '@gma/contract';
import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Button, Row} from '@shared/components';
import {goalsQuery} from '../queries/goals';
import {GOALS} from '../strings';
import {GoalEditor} from './GoalEditor';

/** Offers a habit's goal, unless the player is already working on one. */
export function AddGoalButton({
  suggestion,
}: {
  suggestion: GoalSuggestion;
}): ReactElement {
  const {t} = useTranslation(GOALS);
  const {data: goals} = useQuery(goalsQuery);
  const [isEditing, setIsEditing] = useState(false);
  const isAdded = goals?.some(
    ({habitKind, status}) =>
      habitKind === suggestion.habitKind && status === 'active',
  );
  return (
    <>
      {isAdded ? (
        <Row>
          <Badge accent="good" icon="flag-checkered" label={t('added')} />
        </Row>
      ) : (
        <Button
          kind="quiet"
          icon="flag-plus-outline"
          label={t('add')}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <GoalEditor start={suggestion} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
