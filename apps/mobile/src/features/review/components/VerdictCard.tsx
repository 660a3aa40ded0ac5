import type {ReviewContent} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SimulatedLabel} from '@features/matches/components/SimulatedLabel';
import {AppText, Callout, Card, GameHeading} from '@shared/components';
import {COMMON} from '@shared/strings';
import {dotted, gameClock, signed} from '@shared/utils/format';
import {REVIEW} from '../strings';

export function VerdictCard({review}: {review: ReviewContent}): ReactElement {
  const {t} = useTranslation([REVIEW, COMMON]);
  const caption = dotted(
    t(`common:position.${review.position}`),
    gameClock(review.durationSec),
    t('imp', {imp: signed(review.imp)}),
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
        <Callout
          key={caveat}
          accent="warning"
          icon="information-outline"
          text={caveat}
        />
      ))}
      <SimulatedLabel />
    </Card>
  );
}
