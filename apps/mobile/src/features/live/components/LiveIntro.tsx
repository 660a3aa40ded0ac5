import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PlanOffer} from '@features/paywall/components/PlanOffer';
import {
  Button,
  EmptyState,
  ErrorNote,
  PageScroll,
  QueryState,
} from '@shared/components';
import {meQuery} from '@shared/queries/me';
import {useNewCode} from '../queries/session';
import {LIVE} from '../strings';

export function LiveIntro(): ReactElement {
  const {t} = useTranslation(LIVE);
  const newCode = useNewCode();
  const about = {
    icon: 'access-point',
    title: t('intro.title'),
    hint: t('intro.hint'),
  } as const;
  return (
    <QueryState query={useQuery(meQuery)}>
      {({plan}) => (
        <PageScroll>
          {plan === 'ultimate' ? (
            <EmptyState {...about}>
              <Button
                label={t('intro.pair')}
                busy={newCode.isPending}
                onPress={() => newCode.mutate()}
              />
            </EmptyState>
          ) : (
            <PlanOffer
              {...about}
              reason={t('intro.locked')}
              needed="ultimate"
            />
          )}
          <ErrorNote error={newCode.error} />
        </PageScroll>
      )}
    </QueryState>
  );
}
