import {MatchPage, User, type ImportStatus} from '@gma/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {request} from '@core/api';
import {
  importStatusQuery,
  startImport,
} from '@features/matches/queries/importStatus';
import {useImportChecked} from './useImportChecked';

/** A slow source takes minutes over a first import, but delivers the newest games first. */
const LONGEST_WAIT_MS = 20_000;

type Obstacle = 'private' | 'none' | 'sourceDown';

type Stage =
  | {name: 'starting'}
  | {name: 'onHold'}
  | {name: 'importing'; status: ImportStatus}
  | {name: 'blocked'; obstacle: Obstacle}
  | {name: 'failed'; error: Error};

interface ImportCheck {
  stage: Stage;
  retry: () => void;
  /** Starts an import that is on hold. */
  begin: () => void;
  skip: () => void;
}

/** Starts the import, unless a deletion has put it on hold, and moves on to Home as soon as there are games to show. */
export function useImportCheck(): ImportCheck {
  const [, setChecked] = useImportChecked();
  const start = useMutation({
    mutationFn: async ({isAsked}: {isAsked: boolean}) => {
      const {matches} = await request(MatchPage, 'GET', '/matches?limit=1');
      const returning = matches.length > 0;
      const isOnHold =
        !isAsked &&
        !returning &&
        (await request(User, 'GET', '/me')).importOnHold;
      if (!isOnHold) {
        await startImport();
      }
      return {returning, isOnHold};
    },
  });
  const {
    data: status,
    error: pollError,
    dataUpdatedAt,
  } = useQuery({
    ...importStatusQuery,
    enabled: start.isSuccess && !start.data.isOnHold,
  });
  const hasWaited = dataUpdatedAt - start.submittedAt > LONGEST_WAIT_MS;
  const done =
    start.isSuccess &&
    (start.data.returning ||
      (!!status?.imported && (!status.running || hasWaited)));

  const {mutate} = start;
  useEffect(() => mutate({isAsked: false}), [mutate]);
  useEffect(() => {
    if (done) {
      setChecked(true);
    }
  }, [done, setChecked]);

  const stageNow = (): Stage => {
    const error = start.error ?? pollError;
    if (error && !start.isPending) {
      return {name: 'failed', error};
    }
    if (start.data?.isOnHold) {
      return {name: 'onHold'};
    }
    if (!start.isSuccess || start.data.returning || !status) {
      return {name: 'starting'};
    }
    return status.running || done
      ? {name: 'importing', status}
      : {name: 'blocked', obstacle: obstacleOf(status)};
  };
  return {
    stage: stageNow(),
    retry: () => mutate({isAsked: false}),
    begin: () => mutate({isAsked: true}),
    skip: () => setChecked(true),
  };
}

function obstacleOf(status: ImportStatus): Obstacle {
  if (status.sourceDown) {
    return 'sourceDown';
  }
  return status.private ? 'private' : 'none';
}
