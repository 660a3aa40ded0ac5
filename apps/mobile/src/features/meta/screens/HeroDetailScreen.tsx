import type {ReactElement} from 'react';

export function HeroDetailScreen(): ReactElement | null {
  return null;
}
