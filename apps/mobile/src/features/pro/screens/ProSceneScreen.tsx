import type {ReactElement} from 'react';

export function ProSceneScreen(): ReactElement | null {
  return null;
}
