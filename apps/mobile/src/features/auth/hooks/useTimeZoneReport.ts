import {User} from '@gma/contract';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {request} from '@core/api';
import {meQuery} from '@shared/queries/me';
import {deviceTimeZone} from '../services/timeZone';

/** Keeps the player's week in the phone's time zone when they travel. */
export function useTimeZoneReport(): void {
  const client = useQueryClient();
  const stored = useQuery(meQuery).data?.timeZone;
  const {mutate} = useMutation({
    mutationFn: (timeZone: string) => request(User, 'PATCH', '/me', {timeZone}),
    onSuccess: me => client.setQueryData(meQuery.queryKey, me),
  });
  const current = deviceTimeZone();
  useEffect(() => {
    if (stored !== undefined && stored !== current) {
      mutate(current);
    }
  }, [stored, current, mutate]);
}
