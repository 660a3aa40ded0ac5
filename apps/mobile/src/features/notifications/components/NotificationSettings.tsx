import type {ReactElement} from 'react';

export function NotificationSettings(): ReactElement | null {
  return null;
}
