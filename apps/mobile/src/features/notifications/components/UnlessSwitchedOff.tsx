import {PREF_OF_KIND, type NotificationKind} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Callout, ErrorNote, Row} from '@shared/components';
import {usePrefsChange, usePushSettings} from '../queries/settings';
import {NOTIFICATIONS} from '../strings';

interface Props {
  kind: NotificationKind;
  /** What to show while the kind is switched on. */
  children: ReactElement;
}

/** For a screen that promises a notification: says so if its kind is switched off, and switches it on. */
export function UnlessSwitchedOff({kind, children}: Props): ReactElement {
  const {t} = useTranslation(NOTIFICATIONS);
  const pref = PREF_OF_KIND[kind];
  const isWanted = usePushSettings().data?.[pref] ?? true;
  const {mutate: change, error} = usePrefsChange();
  return isWanted ? (
    children
  ) : (
    <Callout icon="bell-off-outline" text={t(`switchedOff.${kind}`)}>
      <ErrorNote error={error} />
      <Row>
        <Button label={t('switchOn')} onPress={() => change({[pref]: true})} />
      </Row>
    </Callout>
  );
}
