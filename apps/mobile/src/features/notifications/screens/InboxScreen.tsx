import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorNote,
  IconButton,
  PageFrame,
  PageScroll,
  QueryState,
} from '@shared/components';
import {inboxQuery} from '@shared/queries/inbox';
import {InboxRow} from '../components/InboxRow';
import {useMarkRead} from '../queries/reading';
import {NOTIFICATIONS} from '../strings';

export function InboxScreen(): ReactElement {
  const {t} = useTranslation(NOTIFICATIONS);
  const navigation = useNavigation();
  const query = useQuery(inboxQuery);
  const markRead = useMarkRead();
  return (
    <PageFrame
      title={t('inbox')}
      actions={
        !!query.data?.unread && (
          <IconButton
            icon="check-all"
            label={t('markAllRead')}
            busy={markRead.isPending}
            onPress={() => markRead.mutate(undefined)}
          />
        )
      }>
      <QueryState query={query}>
        {({notifications}) => (
          <PageScroll>
            <ErrorNote error={markRead.error} />
            {notifications.map(item => (
              <InboxRow key={item.id} item={item} />
            ))}
            {notifications.length === 0 && (
              <EmptyState
                icon="bell-outline"
                title={t('empty.title')}
                hint={t('empty.hint')}>
                <Button
                  label={t('empty.action')}
                  onPress={() => navigation.navigate('Friends')}
                />
              </EmptyState>
            )}
          </PageScroll>
        )}
      </QueryState>
    </PageFrame>
  );
}
