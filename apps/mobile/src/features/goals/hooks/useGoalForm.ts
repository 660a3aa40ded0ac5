import {
  goalInputWithin,
  isYesOrNo,
  plainNumber,
  type GoalInput,
  type Comparator,
  type Goal,
  type GoalMetric,
  type GoalSuggestion,
} from '@gma/contract';
import isEqual from 'lodash/isEqual';
import {useState} from 'react';

interface Values {
  metric: GoalMetric;
  comparator: Comparator;
  target: string;
  windowGames: string;
  label: string;
  habitKind: string | null;
}

interface GoalForm {
  values: Values;
  /** Shown from the first try at saving. */
  errors: Partial<Record<keyof Values, string>>;
  isDirty: boolean;
  /** A yes or no that the player ticks has no target. */
  isYesOrNo: boolean;
  change: (change: Partial<Values>) => void;
  chooseMetric: (metric: GoalMetric) => void;
  /** Null while a field is wrong. */
  submit: () => GoalInput | null;
}

function valuesOf(start: Goal | GoalSuggestion | undefined): Values {
  return {
    metric: start?.metric ?? 'deaths',
    comparator: start?.comparator ?? 'lte',
    target: start ? plainNumber(start.target) : '',
    windowGames: String(start?.windowGames ?? 5),
    label: start && 'id' in start && start.isNamed ? start.label : '',
    habitKind: start?.habitKind ?? null,
  };
}

export function useGoalForm(
  start: Goal | GoalSuggestion | undefined,
): GoalForm {
  const [initial] = useState(() => valuesOf(start));
  const [values, setValues] = useState(initial);
  const [hasTried, setHasTried] = useState(false);
  const habitRange = values.metric === 'custom' ? start?.habitRange : null;
  const {data, error} = goalInputWithin(habitRange ?? null).safeParse(
    isYesOrNo(values) ? {...values, comparator: 'gte', target: 1} : values,
  );
  const change = (next: Partial<Values>): void =>
    setValues(current => ({...current, ...next}));
  return {
    values,
    isYesOrNo: isYesOrNo(values),
    change,
    errors: Object.fromEntries(
      (hasTried && error ? error.issues : []).map(({path, message}) => [
        path[0],
        message,
      ]),
    ),
    isDirty: !isEqual(values, initial),
    chooseMetric: metric =>
      change(
        metric === initial.metric
          ? {...initial, windowGames: values.windowGames, label: values.label}
          : {
              metric,
              habitKind: null,
              // A target for one metric means nothing for another.
              target: '',
              comparator: metric === 'deaths' ? 'lte' : 'gte',
            },
      ),
    submit: () => {
      setHasTried(true);
      return data ?? null;
    },
  };
}
