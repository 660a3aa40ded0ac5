import {MatchDetail} from '@gma/contract';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {request} from '@core/api';
import {matchDetailKey} from '@shared/queries/keys';

export function useMatchDetail(matchId: number): UseQueryResult<MatchDetail> {
  return useQuery({
    queryKey: matchDetailKey(matchId),
    queryFn: () => request(MatchDetail, 'GET', `/matches/${matchId}`),
  });
}
