import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorNote,
  PageFrame,
  PageList,
  QueryState,
} from '@shared/components';
import {inboxQuery} from '@shared/queries/inbox';
import {COMMON} from '@shared/strings';
import {InboxRow} from '../components/InboxRow';
import {useMarkRead} from '../queries/reading';
import {NOTIFICATIONS} from '../strings';

export function InboxScreen(): ReactElement {
  const {t} = useTranslation([NOTIFICATIONS, COMMON]);
  const navigation = useNavigation();
  const query = useQuery(inboxQuery);
  const markRead = useMarkRead();
  return (
    <PageFrame
      title={t('common:inbox')}
      actions={
        !!query.data?.unread && (
          <Button
            kind="link"
            label={t('markAllRead')}
            busy={markRead.isPending}
            onPress={() => markRead.mutate(undefined)}
          />
        )
      }>
      <QueryState query={query}>
        {({notifications}) => (
          <PageList
            data={notifications}
            renderItem={({item}) => <InboxRow item={item} />}
            ListHeaderComponent={
              markRead.error && <ErrorNote error={markRead.error} />
            }
            ListEmptyComponent={
              <EmptyState
                icon="bell-outline"
                title={t('empty.title')}
                hint={t('empty.hint')}>
                <Button
                  label={t('empty.action')}
                  onPress={() => navigation.navigate('Friends')}
                />
              </EmptyState>
            }
          />
        )}
      </QueryState>
    </PageFrame>
  );
}
