import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingButton} from '@shared/components';
import {GOALS} from '../strings';
import {GoalEditor} from './GoalEditor';

export function NewGoalButton(): ReactElement {
  const {t} = useTranslation(GOALS);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <FloatingButton label={t('create')} onPress={() => setIsEditing(true)} />
      {isEditing && <GoalEditor onClose={() => setIsEditing(false)} />}
    </>
  );
}
