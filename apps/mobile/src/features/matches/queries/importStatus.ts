import {ImportStatus} from '@gma/contract';
import {queryOptions} from '@tanstack/react-query';
import {queryClient, readEverythingAgain, request} from '@core/api';
import {matchListQuery} from './matchList';

const IMPORT_KEY = ['import'];
const RUNNING_POLL_MS = 400;
const BACKFILL_POLL_MS = 2_000;

export const importStatusQuery = queryOptions({
  queryKey: IMPORT_KEY,
  queryFn: async () => {
    const before = queryClient.getQueryData<ImportStatus>(IMPORT_KEY);
    const status = await request(ImportStatus, 'GET', '/import');
    if (
      (before?.running && !status.running) ||
      (before?.backfilling && !status.backfilling)
    ) {
      readEverythingAgain(IMPORT_KEY);
    } else if (
      before?.running &&
      status.imported > before.imported &&
      queryClient.getQueryData(matchListQuery.queryKey)
    ) {
      // A slow source takes minutes, so the list grows as its games come in.
      void queryClient.invalidateQueries(matchListQuery, {
        cancelRefetch: false,
      });
    }
    return status;
  },
  refetchInterval: ({state: {data}}) => {
    if (data?.running) {
      return RUNNING_POLL_MS;
    }
    return data?.backfilling ? BACKFILL_POLL_MS : false;
  },
});

export async function startImport(): Promise<void> {
  const status = await request(ImportStatus, 'POST', '/import/refresh');
  await queryClient.cancelQueries(importStatusQuery);
  queryClient.setQueryData(IMPORT_KEY, status);
  if (!status.running) {
    readEverythingAgain(IMPORT_KEY);
  }
}
