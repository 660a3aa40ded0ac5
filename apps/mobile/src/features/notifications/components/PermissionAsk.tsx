import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Callout, ErrorNote, Row} from '@shared/components';
import {usePermissionRequest} from '../queries/settings';
import {NOTIFICATIONS} from '../strings';

/** The explanation that comes before the system's own question. */
export function PermissionAsk({onLater}: {onLater?: () => void}): ReactElement {
  const {t} = useTranslation(NOTIFICATIONS);
  const {mutate: ask, isPending, error} = usePermissionRequest();
  return (
    <Callout icon="bell-outline" title={t('ask.title')} text={t('ask.text')}>
      <ErrorNote error={error} />
      <Row wrap>
        <Button label={t('ask.allow')} busy={isPending} onPress={() => ask()} />
        {onLater && (
          <Button kind="link" label={t('ask.later')} onPress={onLater} />
        )}
      </Row>
    </Callout>
  );
}
