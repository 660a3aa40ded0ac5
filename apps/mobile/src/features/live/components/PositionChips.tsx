import {Position} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, Row} from '@shared/components';
import {COMMON} from '@shared/strings';
import type {Choosing} from '../queries/session';

export function PositionChips({
  guess,
  choosing: {choices, choose},
}: {
  guess: Position;
  choosing: Choosing;
}): ReactElement {
  const {t} = useTranslation(COMMON);
  return (
    <Row wrap gap="xs">
      {[...Position.values].map(position => (
        <Chip
          key={position}
          label={t(`position.${position}`)}
          chosen={position === (choices.position ?? guess)}
          onPress={() => choose({position})}
        />
      ))}
    </Row>
  );
}
