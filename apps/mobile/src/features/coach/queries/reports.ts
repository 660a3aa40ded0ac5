import {ReportList, WeeklyReport} from '@gma/contract';
import {
  infiniteQueryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {queryClient, request} from '@core/api';

export const reportsQuery = infiniteQueryOptions({
  queryKey: ['reports'],
  queryFn: ({pageParam}) =>
    request(
      ReportList,
      'GET',
      pageParam ? `/reports?before=${pageParam}` : '/reports',
    ),
  initialPageParam: '',
  getNextPageParam: page => page.nextBefore,
});

/** Starts from the archive's copy, where there is one. */
export function useReport(id: string): UseQueryResult<WeeklyReport> {
  return useQuery({
    queryKey: ['reports', id],
    queryFn: () => request(WeeklyReport, 'GET', `/reports/${id}`),
    initialData: () =>
      queryClient
        .getQueryData(reportsQuery.queryKey)
        ?.pages.flatMap(page => page.reports)
        .find(report => report.id === id),
    initialDataUpdatedAt: 0,
  });
}
