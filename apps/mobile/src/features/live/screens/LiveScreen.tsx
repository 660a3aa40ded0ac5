import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OnlineOnly, PageFrame, QueryState} from '@shared/components';
import {LiveIntro} from '../components/LiveIntro';
import {SessionView} from '../components/SessionView';
import {liveSessionQuery} from '../queries/session';
import {LIVE} from '../strings';

export function LiveScreen(): ReactElement {
  const {t} = useTranslation(LIVE);
  return (
    <PageFrame title={t('title')}>
      <OnlineOnly reason={t('offline')}>
        <QueryState query={useQuery(liveSessionQuery)}>
          {({session}) =>
            session ? (
              <SessionView key={session.id} code={session.pairCode} />
            ) : (
              <LiveIntro />
            )
          }
        </QueryState>
      </OnlineOnly>
    </PageFrame>
  );
}
