import type {NotificationTarget} from '@gma/contract';
import type {ReactElement} from 'react';
import {IconTile, type GlyphName} from '@shared/components';

const ICONS: Record<NotificationTarget['type'], GlyphName> = {
  review: 'clipboard-text-outline',
  report: 'calendar-week',
  friendGame: 'account-multiple-outline',
  inbox: 'bell-outline',
};

interface Props {
  target: NotificationTarget;
  read?: boolean;
}

export function TargetTile({target, read}: Props): ReactElement {
  return (
    <IconTile icon={ICONS[target.type]} accent={read ? 'neutral' : 'primary'} />
  );
}
