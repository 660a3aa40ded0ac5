import type {ReactElement} from 'react';

export function FriendGameScreen(): ReactElement | null {
  return null;
}
