import type {Friend} from '@gma/contract';
import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {
  ConfirmDialog,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  PageFrame,
  QueryState,
} from '@shared/components';
import {space} from '@shared/constants';
import {useBottomInset} from '@shared/hooks/useBottomInset';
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
  const paddingBottom = useBottomInset() + FLOATING_BUTTON_CLEARANCE + space.lg;

  return (
    <PageFrame title={t('title')}>
      <QueryState query={query}>
        {({friends}) => (
          <FlatList
            data={friends}
            keyExtractor={friend => friend.friendPlayerId}
            contentContainerStyle={[styles.list, {paddingBottom}]}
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

const styles = StyleSheet.create({
  list: {flexGrow: 1, padding: space.lg, gap: space.md},
});
