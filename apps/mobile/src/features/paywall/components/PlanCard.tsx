import {
  FREE_REVIEWS_PER_MONTH,
  type Entitlement,
  type Plan,
} from '@gma/contract';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Card, Row} from '@shared/components';
import {COMMON} from '@shared/strings';
import {useRenewalText} from '../hooks/useRenewalText';
import {PAYWALL} from '../strings';

interface Props {
  plan: Plan;
  entitlement: Entitlement;
  children?: ReactNode;
}

export function PlanCard({plan, entitlement, children}: Props): ReactElement {
  const {t} = useTranslation([PAYWALL, COMMON]);
  const isCurrent = plan === entitlement.plan;
  const renewal = useRenewalText(isCurrent ? entitlement.subscription : null);
  return (
    <Card chosen={isCurrent} testID={`plan-${plan}`}>
      <Row spread>
        <AppText role="heading" variant="cardTitle">
          {t(`common:plan.${plan}`)}
        </AppText>
        {isCurrent && <Badge label={t('current')} />}
      </Row>
      <AppText color="textQuiet">
        {t(`includes.${plan}`, {reviews: FREE_REVIEWS_PER_MONTH})}
      </AppText>
      {renewal ? <AppText bold>{renewal}</AppText> : null}
      {children}
    </Card>
  );
}
