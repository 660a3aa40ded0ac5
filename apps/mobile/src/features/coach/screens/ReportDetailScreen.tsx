import type {ReactElement} from 'react';

export function ReportDetailScreen(): ReactElement | null {
  return null;
}
