import {
  Comparator,
  GoalMetric,
  type Goal,
  type GoalSuggestion,
} from '@gma/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Callout,
  Column,
  ErrorNote,
  Row,
  Sheet,
  TextField,
  type QuestionProps,
} from '@shared/components';
import {useGoalForm} from '../hooks/useGoalForm';
import {goalCalls, useGoalChange, useGoalCreation} from '../queries/goals';
import {GOALS} from '../strings';
import {PickerField} from './PickerField';

interface Props {
  /** A goal to edit, or a suggestion to start from. */
  start?: Goal | GoalSuggestion;
  onClose: () => void;
}

export function GoalEditor({start, onClose}: Props): ReactElement {
  const {t} = useTranslation(GOALS);
  const form = useGoalForm(start);
  const {values, errors, change, isYesOrNo} = form;
  const {mutate, isPending, error} = useGoalChange();
  const create = useGoalCreation();
  const [question, setQuestion] = useState<'delete' | 'discard' | null>(null);
  const goal = start && 'id' in start ? start : undefined;
  const isArchived = goal?.status === 'archived';
  const habitMeasure =
    start?.metric === 'custom' && start.habitKind !== null && start.measure;

  const run = (call: () => Promise<unknown>): void =>
    mutate(call, {onSuccess: onClose});
  const save = (status?: 'active' | 'archived'): void => {
    if (goal && !form.isDirty) {
      run(() => goalCalls.change(goal.id, {status}));
      return;
    }
    const input = form.submit();
    if (input) {
      run(() =>
        goal ? goalCalls.change(goal.id, {...input, status}) : create(input),
      );
    }
  };

  const onCancel = (): void => setQuestion(null);
  const questions: Record<'delete' | 'discard', QuestionProps | undefined> = {
    delete: goal && {
      danger: true,
      title: t('confirmDelete.title'),
      text: t('confirmDelete.text', {label: goal.label}),
      confirmLabel: t('delete'),
      busy: isPending,
      error,
      onConfirm: () => run(() => goalCalls.remove(goal.id)),
      onCancel,
    },
    discard: {
      title: t('confirmDiscard.title'),
      text: t('confirmDiscard.text'),
      confirmLabel: t('confirmDiscard.confirm'),
      onConfirm: onClose,
      onCancel,
    },
  };

  return (
    <Sheet
      visible
      question={question ? questions[question] : undefined}
      title={t(goal ? 'edit' : 'create')}
      onClose={form.isDirty ? () => setQuestion('discard') : onClose}>
      {start && !goal && !form.isDirty && <Callout text={start.note} />}
      <PickerField
        label={t('field.metric')}
        value={values.metric}
        onChange={form.chooseMetric}
        options={GoalMetric.options.map(value => ({
          value,
          label: (value === 'custom' && habitMeasure) || t(`metric.${value}`),
        }))}
      />
      {!isYesOrNo && (
        <Row top gap="md">
          <Column fill>
            <PickerField
              label={t('field.comparator')}
              value={values.comparator}
              onChange={comparator => change({comparator})}
              options={Comparator.options.map(value => ({
                value,
                label: t(`comparator.${value}`),
              }))}
            />
          </Column>
          <Column fill>
            <TextField
              label={t('field.target')}
              value={values.target}
              error={errors.target}
              onChangeText={target => change({target})}
              // The decimal pad has no minus sign.
              keyboardType={
                values.metric === 'imp'
                  ? 'numbers-and-punctuation'
                  : 'decimal-pad'
              }
            />
          </Column>
        </Row>
      )}
      <TextField
        label={t('field.windowGames')}
        value={values.windowGames}
        error={errors.windowGames}
        onChangeText={windowGames => change({windowGames})}
        keyboardType="number-pad"
      />
      <TextField
        label={t(isYesOrNo ? 'field.promise' : 'field.label')}
        placeholder={isYesOrNo ? t('promiseExample') : undefined}
        value={values.label}
        error={errors.label}
        onChangeText={label => change({label})}
      />
      <ErrorNote error={error} />
      <Button label={t('save')} busy={isPending} onPress={() => save()} />
      {goal && (
        <Row gap="md">
          <Column fill>
            <Button
              kind="quiet"
              label={t(isArchived ? 'restore' : 'archive')}
              disabled={isPending}
              onPress={() => save(isArchived ? 'active' : 'archived')}
            />
          </Column>
          <Column fill>
            <Button
              kind="quiet"
              label={t('delete')}
              disabled={isPending}
              onPress={() => setQuestion('delete')}
            />
          </Column>
        </Row>
      )}
    </Sheet>
  );
}
