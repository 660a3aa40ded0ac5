import type {ReactElement} from 'react';
import {AppText, Column, Disc, Row} from '@shared/components';

/** A change for the better or the worse. */
export function MarkedLine({
  text,
  isBetter,
}: {
  text: string;
  isBetter: boolean;
}): ReactElement {
  return (
    <Row top gap="md">
      {isBetter ? (
        <Disc mark="check" accent="good" />
      ) : (
        <Disc mark="exclamation-thick" accent="warning" />
      )}
      <Column fill>
        <AppText>{text}</AppText>
      </Column>
    </Row>
  );
}
