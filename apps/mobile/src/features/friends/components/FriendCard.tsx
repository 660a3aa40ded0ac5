import type {Friend} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ArtTile,
  Column,
  ErrorNote,
  GroupRow,
  IconButton,
  ItemRow,
  RowGroup,
  SwipeAction,
  SwitchRow,
} from '@shared/components';
import {space} from '@shared/constants';
import {useHeroLookup} from '@shared/queries/heroes';
import {COMMON} from '@shared/strings';
import {dayAndTime, dotted} from '@shared/utils/format';
import {useFriendNotify} from '../queries/friends';
import {FRIENDS} from '../strings';

interface Props {
  friend: Friend;
  onRemove: () => void;
}

export function FriendCard({friend, onRemove}: Props): ReactElement {
  const {t} = useTranslation([FRIENDS, COMMON]);
  const navigation = useNavigation();
  const heroOf = useHeroLookup();
  const {friendPlayerId: playerId, displayName: name, lastGame: game} = friend;
  const notify = useFriendNotify(playerId);
  return (
    <Column gap="sm" testID={`friend-${playerId}`}>
      <SwipeAction
        icon="account-remove-outline"
        label={t('remove.confirm')}
        accent="bad"
        onSwipe={onRemove}>
        <RowGroup>
          <ItemRow
            style={styles.head}
            leading={<ArtTile name={name} imageUrl={friend.avatarUrl} />}
            title={name}
            caption={t('playerId', {id: playerId})}
            trailing={
              <IconButton
                icon="account-remove-outline"
                label={t('remove.label', {name})}
                onPress={onRemove}
              />
            }
          />
          {game ? (
            <GroupRow
              label={t('lastGame', {
                result: t(`common:result.${game.result ?? 'none'}`),
                hero: heroOf(game.hero).name,
              })}
              caption={dotted(
                `${game.kills} / ${game.deaths} / ${game.assists}`,
                dayAndTime(game.startedAt),
              )}
              onPress={() =>
                navigation.navigate('FriendGame', {playerId, matchId: game.id})
              }
            />
          ) : (
            <GroupRow label={t(friend.private ? 'private' : 'noGames')} />
          )}
          <SwitchRow
            label={t('notify')}
            caption={t('notifyAbout', {name})}
            value={notify.isPending ? notify.variables : friend.notify}
            onChange={notify.mutate}
          />
        </RowGroup>
      </SwipeAction>
      <ErrorNote error={notify.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  head: {padding: space.lg, paddingRight: space.xs},
});
