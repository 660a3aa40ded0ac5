import type {ReactElement} from 'react';

export function InboxScreen(): ReactElement | null {
  return null;
}
