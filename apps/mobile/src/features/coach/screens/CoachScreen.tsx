import {useFocusEffect} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {queryClient} from '@core/api';
import {goalsQuery} from '@features/goals/queries/goals';
import {PageFrame, QueryState} from '@shared/components';
import {CoachBody} from '../components/CoachBody';
import {coachQuery} from '../queries/coach';
import {COACH} from '../strings';

/** A tab stays mounted, while games arrive and weeks turn on the backend. */
function catchUp(): void {
  for (const {queryKey} of [coachQuery, goalsQuery]) {
    void queryClient.refetchQueries(
      {queryKey, exact: true},
      {cancelRefetch: false},
    );
  }
}

export function CoachScreen(): ReactElement {
  const {t} = useTranslation(COACH);
  const query = useQuery(coachQuery);
  useFocusEffect(catchUp);
  return (
    <PageFrame title={t('title')}>
      <QueryState query={query}>
        {coach => <CoachBody coach={coach} />}
      </QueryState>
    </PageFrame>
  );
}
