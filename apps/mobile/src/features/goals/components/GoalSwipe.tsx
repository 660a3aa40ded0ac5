import type {Goal} from '@gma/contract';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog, SwipeAction} from '@shared/components';
import {goalCalls, useGoalChange} from '../queries/goals';
import {GOALS} from '../strings';

const ARCHIVE = {
  name: 'archive',
  status: 'archived',
  icon: 'archive-outline',
  question: 'confirmArchive',
} as const;
const RESTORE = {
  name: 'restore',
  status: 'active',
  icon: 'restore',
  question: 'confirmRestore',
} as const;

/** A swipe archives a goal or restores it, as the editor's button does. It asks first, since either can move the score. */
export function GoalSwipe({
  goal,
  children,
}: {
  goal: Goal;
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation(GOALS);
  const [isAsking, setIsAsking] = useState(false);
  const {mutate, isPending, error, reset} = useGoalChange();
  const {name, status, icon, question} =
    goal.status === 'archived' ? RESTORE : ARCHIVE;
  return (
    <>
      <SwipeAction
        icon={icon}
        label={t(name)}
        onSwipe={() => {
          reset();
          setIsAsking(true);
        }}>
        {children}
      </SwipeAction>
      {isAsking && (
        <ConfirmDialog
          visible
          title={t(`${question}.title`)}
          text={t(`${question}.text`, {label: goal.label})}
          confirmLabel={t(name)}
          busy={isPending}
          error={error}
          onConfirm={() =>
            mutate(() => goalCalls.change(goal.id, {status}), {
              onSuccess: () => setIsAsking(false),
            })
          }
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
