import {MatchDetail} from '@gma/contract';
import type {FetchQueryOptions} from '@tanstack/react-query';
import {request} from '@core/api';
import {matchDetailKey} from './keys';

export function matchDetailQuery(
  matchId: number,
): FetchQueryOptions<MatchDetail> {
  return {
    queryKey: matchDetailKey(matchId),
    queryFn: () => request(MatchDetail, 'GET', `/matches/${matchId}`),
  };
}
