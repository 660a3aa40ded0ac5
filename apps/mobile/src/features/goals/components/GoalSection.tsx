import type {Goal} from '@gma/contract';
import {useQuery} from '@tanstack/react-query';
import partition from 'lodash/partition';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Disclosure,
  QueryState,
  Section,
} from '@shared/components';
import {goalsQuery} from '../queries/goals';
import {GOALS} from '../strings';
import {GoalCard} from './GoalCard';
import {GoalEditor} from './GoalEditor';
import {GoalSwipe} from './GoalSwipe';

export function GoalSection(): ReactElement {
  const {t} = useTranslation(GOALS);
  const query = useQuery(goalsQuery);
  const [edited, setEdited] = useState<Goal | 'new' | null>(null);
  const cardOf = (goal: Goal): ReactElement => (
    <GoalSwipe key={goal.id} goal={goal}>
      <GoalCard goal={goal} onEdit={() => setEdited(goal)} />
    </GoalSwipe>
  );
  return (
    <Section title={t('title')} hint={t('hint')}>
      <QueryState query={query}>
        {goals => {
          const [archived, open] = partition(goals, {status: 'archived'});
          return (
            <>
              {open.map(cardOf)}
              {open.length === 0 && (
                <Card>
                  <AppText color="textSecondary">{t('empty')}</AppText>
                </Card>
              )}
              <Button
                kind="quiet"
                icon="plus"
                label={t('create')}
                onPress={() => setEdited('new')}
              />
              {archived.length > 0 && (
                <Disclosure label={t('archived', {count: archived.length})}>
                  {archived.map(cardOf)}
                </Disclosure>
              )}
            </>
          );
        }}
      </QueryState>
      {edited && (
        <GoalEditor
          start={edited === 'new' ? undefined : edited}
          onClose={() => setEdited(null)}
        />
      )}
    </Section>
  );
}
