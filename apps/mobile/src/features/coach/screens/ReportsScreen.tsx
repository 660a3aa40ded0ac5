import {useNavigation} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PermissionNotice} from '@features/notifications/components/PermissionNotice';
import {UnlessSwitchedOff} from '@features/notifications/components/UnlessSwitchedOff';
import {
  Button,
  EmptyState,
  ErrorNote,
  IconTile,
  ListRow,
  PageFrame,
  PageScroll,
  QueryState,
} from '@shared/components';
import {reportsQuery} from '../queries/reports';
import {weekInWords} from '../services/wording';
import {COACH} from '../strings';

export function ReportsScreen(): ReactElement {
  const {t} = useTranslation(COACH);
  const navigation = useNavigation();
  const query = useInfiniteQuery({
    ...reportsQuery,
    refetchOnMount: 'always',
    select: ({pages}) => pages.flatMap(page => page.reports),
  });
  return (
    <PageFrame title={t('reports.title')}>
      <QueryState query={query}>
        {reports => (
          <PageScroll>
            {reports.length === 0 && (
              <EmptyState
                icon="calendar-check-outline"
                title={t('reports.empty.title')}
                hint={t('reports.empty.hint')}
              />
            )}
            {reports.map(({id, weekStart, headline, games}) => (
              <ListRow
                key={id}
                title={weekInWords(weekStart)}
                caption={headline}
                leading={
                  games > 0 ? (
                    <IconTile icon="calendar-check-outline" />
                  ) : (
                    <IconTile icon="calendar-blank-outline" accent="neutral" />
                  )
                }
                onPress={() =>
                  navigation.navigate('ReportDetail', {reportId: id})
                }
              />
            ))}
            <ErrorNote
              error={query.isFetchNextPageError ? query.error : null}
            />
            {query.hasNextPage && (
              <Button
                kind="link"
                label={t('reports.older')}
                busy={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
            <UnlessSwitchedOff kind="weekly_report">
              <PermissionNotice />
            </UnlessSwitchedOff>
          </PageScroll>
        )}
      </QueryState>
    </PageFrame>
  );
}
