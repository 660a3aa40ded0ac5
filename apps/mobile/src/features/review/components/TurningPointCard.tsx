import type {ReviewContent} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Card, Row} from '@shared/components';
import {gameClock} from '@shared/utils/format';
import {REVIEW} from '../strings';

export function TurningPointCard({
  review,
}: {
  review: ReviewContent;
}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const span = review.turningPoint;
  return (
    <Card title={t(`lost.${review.result ?? 'loss'}`)}>
      <AppText variant="lead" color="textQuiet">
        {review.whatLostTheGame}
      </AppText>
      {span && (
        <Row>
          <Badge
            accent="warning"
            icon="trending-down"
            label={t('lost.span', {
              from: gameClock(span.fromSec),
              to: gameClock(span.toSec),
            })}
          />
        </Row>
      )}
    </Card>
  );
}
