import type {ReactElement} from 'react';

export function FriendsScreen(): ReactElement | null {
  return null;
}
