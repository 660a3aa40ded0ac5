import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@shared/routes';
import {PageFrame, QueryState} from '@shared/components';
import {ReportBody} from '../components/ReportBody';
import {useReport} from '../queries/reports';
import {COACH} from '../strings';

export function ReportDetailScreen({
  route,
}: ScreenProps<'ReportDetail'>): ReactElement {
  const {t} = useTranslation(COACH);
  const query = useReport(route.params.reportId);
  return (
    <PageFrame title={t('report.title')}>
      <QueryState query={query}>
        {report => <ReportBody report={report} />}
      </QueryState>
    </PageFrame>
  );
}
