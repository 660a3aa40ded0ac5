import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteAccount} from '@core/session/deletion';
import {signOut} from '@features/auth/services/signOut';
import {ConfirmDialog, GroupRow, RowGroup} from '@shared/components';
import {COMMON} from '@shared/strings';
import {SETTINGS} from '../strings';

export function AccountActions(): ReactElement {
  const {t} = useTranslation([SETTINGS, COMMON]);
  const [isAsking, setAsking] = useState(false);
  const deletion = useMutation({mutationFn: deleteAccount});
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
          label={t('deletion.open')}
          onPress={() => {
            deletion.reset();
            setAsking(true);
          }}
        />
      </RowGroup>
      <ConfirmDialog
        danger
        visible={isAsking}
        title={t('deletion.title')}
        text={t('deletion.text')}
        confirmLabel={t('deletion.confirm')}
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        // A deletion under way cannot be called back.
        onCancel={() => setAsking(deletion.isPending)}
      />
    </>
  );
}
