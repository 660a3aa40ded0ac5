import {FREE_REVIEWS_PER_MONTH, Plan} from '@gma/contract';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@navigation/routes';
import {
  AppText,
  Badge,
  Callout,
  Card,
  PageFrame,
  PageScroll,
  Row,
} from '@shared/components';
import {meQuery} from '@shared/queries/me';
import {COMMON} from '@shared/strings';
import {PAYWALL} from '../strings';

export function PaywallScreen({route}: ScreenProps<'Paywall'>): ReactElement {
  const {t} = useTranslation([PAYWALL, COMMON]);
  const {data: me} = useQuery(meQuery);
  return (
    <PageFrame title={t('title')}>
      <PageScroll>
        {route.params && (
          <Callout
            accent="warning"
            icon="lock-outline"
            text={route.params.reason}
          />
        )}
        <AppText role="heading" variant="headline">
          {t('headline')}
        </AppText>
        <AppText variant="lead" color="textSecondary">
          {t('terms')}
        </AppText>
        {Plan.options.map(plan => (
          <Card key={plan} chosen={plan === me?.plan}>
            <Row spread>
              <AppText role="heading" variant="cardTitle">
                {t(`common:plan.${plan}`)}
              </AppText>
              {plan === me?.plan && <Badge label={t('current')} />}
            </Row>
            <AppText color="textQuiet">
              {t(`includes.${plan}`, {reviews: FREE_REVIEWS_PER_MONTH})}
            </AppText>
          </Card>
        ))}
      </PageScroll>
    </PageFrame>
  );
}
