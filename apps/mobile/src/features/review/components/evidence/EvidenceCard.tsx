import type {ReactElement, ReactNode} from 'react';
import {AppText, Card, Column, Row} from '@shared/components';

interface Props {
  title: string;
  hint?: string | false | null;
  badge?: ReactNode;
  children: ReactNode;
}

export function EvidenceCard({
  title,
  hint,
  badge,
  children,
}: Props): ReactElement {
  return (
    <Card role="region" aria-label={title}>
      <Column>
        <Row spread wrap>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {badge}
        </Row>
        {hint ? (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Card>
  );
}
