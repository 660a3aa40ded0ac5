import type {ReactElement} from 'react';

export function ChatScreen(): ReactElement | null {
  return null;
}
