import type {ImportStatus} from '@gma/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useOffline} from '@core/connectivity';
import {importStatusQuery, startImport} from '../queries/importStatus';

export interface Refresh {
  start: () => void;
  /** The player has asked for new games, and the import has not ended. */
  requested: boolean;
  status: ImportStatus | undefined;
  error: Error | null;
}

export function useRefresh(): Refresh {
  const {data: status, isError} = useQuery(importStatusQuery);
  const {mutate, isPending, isSuccess, error, reset} = useMutation({
    mutationFn: startImport,
  });
  // An error from an outage goes when the outage ends.
  const isOffline = useOffline();
  useEffect(() => reset(), [isOffline, reset]);
  return {
    start: () => mutate(),
    requested: isPending || (isSuccess && !isError && !!status?.running),
    status,
    error,
  };
}
