import type {ReviewContent} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card} from '@shared/components';
import {REVIEW} from '../strings';

export function TurningPointCard({
  review,
}: {
  review: ReviewContent;
}): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <Card title={t(`lost.${review.result ?? 'unscored'}`)}>
      <AppText variant="lead" color="textQuiet">
        {review.whatLostTheGame}
      </AppText>
    </Card>
  );
}
