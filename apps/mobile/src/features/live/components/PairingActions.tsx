import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorNote, GroupRow, RowGroup} from '@shared/components';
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
  return (
    <>
      <RowGroup>
        <GroupRow
          label={t('pairAnother')}
          onPress={() => newCode.mutate(undefined, {onSuccess: onNewCode})}
        />
        <GroupRow danger label={t('unpair')} onPress={() => unpair.mutate()} />
      </RowGroup>
      <ErrorNote error={newCode.error ?? unpair.error} />
    </>
  );
}
