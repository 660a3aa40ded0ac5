import type {MatchDetail} from '@gma/contract';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {matchDetailQuery} from '@shared/queries/matchDetail';

export function useMatchDetail(matchId: number): UseQueryResult<MatchDetail> {
  return useQuery(matchDetailQuery(matchId));
}
