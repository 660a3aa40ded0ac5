import type {Friend} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  ArtTile,
  Column,
  ErrorNote,
  GroupRow,
  IconButton,
  Row,
  RowGroup,
  SwitchRow,
} from '@shared/components';
import {space} from '@shared/constants';
import {useHeroLookup} from '@shared/queries/heroes';
import {COMMON} from '@shared/strings';
import {dotted} from '@shared/utils/format';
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
      <RowGroup>
        <Row gap="md" style={styles.head}>
          <ArtTile name={name} imageUrl={friend.avatarUrl} />
          <Column fill gap="xs">
            <AppText variant="row">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('playerId', {id: playerId})}
            </AppText>
          </Column>
          <IconButton
            icon="account-remove-outline"
            label={t('remove.label', {name})}
            onPress={onRemove}
          />
        </Row>
        {game ? (
          <GroupRow
            label={t('lastGame', {
              result: t(`common:result.${game.result}`),
              hero: heroOf(game.hero).name,
            })}
            caption={dotted(
              `${game.kills} / ${game.deaths} / ${game.assists}`,
              moment(game.startedAt).format('ddd D MMM, HH:mm'),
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
      <ErrorNote error={notify.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  head: {padding: space.lg, paddingRight: space.xs},
});
