import type {ReactElement, ReactNode} from 'react';
import {AppText, Column, Glyph, Row} from '@shared/components';

interface Props {
  overline: string;
  title: string;
  badge?: ReactNode;
}

export function FocusHeading({overline, title, badge}: Props): ReactElement {
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Glyph name="bullseye-arrow" size={16} color="primary" />
        <Column fill>
          <AppText role="heading" variant="overline" color="primary">
            {overline}
          </AppText>
        </Column>
        {badge}
      </Row>
      <AppText variant="title">{title}</AppText>
    </Column>
  );
}
