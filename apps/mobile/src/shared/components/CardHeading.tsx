import type {ReactElement, ReactNode} from 'react';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {Column, Row} from './Layout';

interface Props {
  overline: string;
  title: string;
  badge?: ReactNode;
}

/** The head of a card about one thing to work on: a habit or a weekly focus. */
export function CardHeading({overline, title, badge}: Props): ReactElement {
  return (
    <Column gap="xs">
      <Row spread wrap gap="xs">
        <Row gap="xs">
          <Glyph name="bullseye-arrow" size={16} color="primary" />
          <AppText role="heading" variant="overline" color="primary">
            {overline}
          </AppText>
        </Row>
        {badge}
      </Row>
      <AppText variant="title">{title}</AppText>
    </Column>
  );
}
