import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {signOut, signOutEverywhere} from '@features/auth/services/signOut';
import {ConfirmDialog, GroupRow, RowGroup} from '@shared/components';
import {COMMON} from '@shared/strings';
import {deleteAccount} from '../services/deleteAccount';
import {SETTINGS} from '../strings';

/** What the player confirms first. */
const ACTIONS = {signOutEverywhere, deletion: deleteAccount};
type Action = keyof typeof ACTIONS;

export function AccountActions(): ReactElement {
  const {t} = useTranslation([SETTINGS, COMMON]);
  // Apart from `isAsking`, so that the dialog keeps its words while it fades.
  const [action, setAction] = useState<Action>('deletion');
  const [isAsking, setAsking] = useState(false);
  const {mutate, reset, isPending, error} = useMutation({
    mutationFn: ACTIONS[action],
  });
  function ask(next: Action): void {
    reset();
    setAction(next);
    setAsking(true);
  }
  return (
    <>
      <RowGroup>
        <GroupRow
          danger
          label={t('common:signOut')}
          onPress={() => void signOut()}
        />
        <GroupRow
          danger
          label={t('signOutEverywhere.open')}
          onPress={() => ask('signOutEverywhere')}
        />
        <GroupRow
          danger
          label={t('deletion.open')}
          onPress={() => ask('deletion')}
        />
      </RowGroup>
      <ConfirmDialog
        danger
        visible={isAsking}
        title={t(`${action}.title`)}
        text={t(`${action}.text`)}
        confirmLabel={t(`${action}.confirm`)}
        busy={isPending}
        error={error}
        onConfirm={() => mutate()}
        // Once under way, neither can be called back.
        onCancel={() => setAsking(isPending)}
      />
    </>
  );
}
