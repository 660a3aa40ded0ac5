import type {Friend} from '@gma/contract';
import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PermissionNotice} from '@features/notifications/components/PermissionNotice';
import {UnlessSwitchedOff} from '@features/notifications/components/UnlessSwitchedOff';
import {
  Column,
  ConfirmDialog,
  EmptyState,
  FloatingButton,
  FloatingButtonClearance,
  PageFrame,
  PageList,
  QueryState,
} from '@shared/components';
import {AddFriendSheet} from '../components/AddFriendSheet';
import {FriendCard} from '../components/FriendCard';
import {friendsQuery, useUnfollow} from '../queries/friends';
import {FRIENDS} from '../strings';

export function FriendsScreen(): ReactElement {
  const {t} = useTranslation(FRIENDS);
  const query = useQuery(friendsQuery);
  const unfollow = useUnfollow();
  const [dialog, setDialog] = useState<'add' | 'remove' | null>(null);
  // Outlasts its dialog, whose title still shows while it fades.
  const [leaving, setLeaving] = useState<Friend>();
  const close = (): void => setDialog(null);

  return (
    <PageFrame title={t('title')}>
      <QueryState query={query}>
        {({friends}) => (
          <PageList
            data={friends}
            keyExtractor={friend => friend.friendPlayerId}
            ListFooterComponent={
              <Column gap="md">
                {friends.some(({notify}) => notify) && (
                  <UnlessSwitchedOff kind="friend_finished">
                    <PermissionNotice />
                  </UnlessSwitchedOff>
                )}
                <FloatingButtonClearance />
              </Column>
            }
            renderItem={({item}) => (
              <FriendCard
                friend={item}
                onRemove={() => {
                  unfollow.reset();
                  setLeaving(item);
                  setDialog('remove');
                }}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="account-multiple-outline"
                title={t('empty.title')}
                hint={t('empty.hint')}
              />
            }
          />
        )}
      </QueryState>
      <FloatingButton label={t('add.title')} onPress={() => setDialog('add')} />
      <AddFriendSheet visible={dialog === 'add'} onClose={close} />
      {leaving && (
        <ConfirmDialog
          danger
          visible={dialog === 'remove'}
          title={t('remove.title', {name: leaving.displayName})}
          text={t('remove.text')}
          confirmLabel={t('remove.confirm')}
          busy={unfollow.isPending}
          error={unfollow.error}
          onConfirm={() =>
            unfollow.mutate(leaving.friendPlayerId, {onSuccess: close})
          }
          onCancel={close}
        />
      )}
    </PageFrame>
  );
}
