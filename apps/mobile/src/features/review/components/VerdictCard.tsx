import type {ReviewContent} from '@gma/contract';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  GameHeading,
  Glyph,
  Row,
  SimulatedLabel,
} from '@shared/components';
import {COMMON} from '@shared/strings';
import {dotted, gameClock, signed} from '@shared/utils/format';
import {REVIEW} from '../strings';

interface Props {
  review: ReviewContent;
  children: ReactNode;
}

export function VerdictCard({review, children}: Props): ReactElement {
  const {t} = useTranslation([REVIEW, COMMON]);
  const caption = dotted(
    review.position !== null && t(`common:position.${review.position}`),
    gameClock(review.durationSec),
    review.position !== null && t('imp', {imp: signed(review.imp)}),
  );
  return (
    <Card>
      <GameHeading
        heroId={review.heroId}
        result={review.result}
        caption={caption}
      />
      <AppText role="heading" variant="title">
        {review.verdict}
      </AppText>
      {review.caveats.map(caveat => (
        <Row key={caveat} top>
          <Glyph name="information-outline" size={18} color="warning" />
          <AppText variant="chip" color="warning">
            {caveat}
          </AppText>
        </Row>
      ))}
      <SimulatedLabel />
      {children}
    </Card>
  );
}
