import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog, ErrorNote, GroupRow, RowGroup} from '@shared/components';
import {useNewCode, useUnpair} from '../queries/session';
import {LIVE} from '../strings';

export function PairingActions({
  onNewCode,
}: {
  onNewCode: () => void;
}): ReactElement {
  const {t} = useTranslation(LIVE);
  const newCode = useNewCode();
  const unpair = useUnpair();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <RowGroup>
        <GroupRow
          label={t('pairAnother')}
          onPress={() => newCode.mutate(undefined, {onSuccess: onNewCode})}
        />
        <GroupRow
          danger
          label={t('unpair')}
          onPress={() => {
            unpair.reset();
            setIsAsking(true);
          }}
        />
      </RowGroup>
      <ErrorNote error={newCode.error} />
      {isAsking && (
        <ConfirmDialog
          visible
          danger
          title={t('confirmUnpair.title')}
          text={t('confirmUnpair.text')}
          confirmLabel={t('unpair')}
          busy={unpair.isPending}
          error={unpair.error}
          onConfirm={() => unpair.mutate()}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
