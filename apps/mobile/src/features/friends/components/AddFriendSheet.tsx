import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  ArtTile,
  Button,
  IconButton,
  ItemRow,
  QueryState,
  Sheet,
  TextField,
} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import {teammatesQuery, useFollow} from '../queries/friends';
import {FRIENDS} from '../strings';

interface Props {
  visible: boolean;
  onClose: () => void;
}

/** What was typed stays until it has been followed, also while the sheet is closed. */
export function AddFriendSheet({visible, onClose}: Props): ReactElement {
  const {t} = useTranslation(FRIENDS);
  const errorText = useErrorText();
  const [typed, setTyped] = useState('');
  const teammates = useQuery({...teammatesQuery, enabled: visible});
  const follow = useFollow();
  const canFollow = typed.trim() !== '' && !follow.isPending;
  const isFollowing = (playerId: string): boolean =>
    follow.isPending && follow.variables === playerId;

  function followTyped(): void {
    follow.mutate(typed, {
      onSuccess() {
        setTyped('');
        onClose();
      },
    });
  }

  return (
    <Sheet visible={visible} title={t('add.title')} onClose={onClose}>
      <TextField
        label={t('add.field')}
        placeholder={t('add.placeholder')}
        value={typed}
        onChangeText={text => {
          setTyped(text);
          follow.reset();
        }}
        onSubmitEditing={() => canFollow && followTyped()}
        error={follow.error ? errorText(follow.error) : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Button
        label={t('add.follow')}
        busy={isFollowing(typed)}
        disabled={!canFollow}
        onPress={followTyped}
      />
      <AppText role="heading" variant="overline" color="textSecondary">
        {t('add.teammates')}
      </AppText>
      <QueryState query={teammates}>
        {list =>
          list.teammates.length === 0 ? (
            <AppText color="textSecondary">{t('add.noTeammates')}</AppText>
          ) : (
            list.teammates.map(({playerId, displayName: name, ...mate}) => (
              <ItemRow
                key={playerId}
                leading={<ArtTile name={name} imageUrl={mate.avatarUrl} />}
                title={name}
                caption={t('add.together', {count: mate.gamesTogether})}
                trailing={
                  <IconButton
                    icon="account-plus-outline"
                    label={t('add.followName', {name})}
                    busy={isFollowing(playerId)}
                    onPress={() =>
                      follow.mutate(playerId, {onSuccess: onClose})
                    }
                  />
                }
              />
            ))
          )
        }
      </QueryState>
    </Sheet>
  );
}
