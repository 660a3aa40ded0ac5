import type {LiveEnd} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMatchDetail} from '@features/matches/queries/matchDetail';
import {AppText, Button, Card} from '@shared/components';
import {LIVE} from '../strings';

export function GameEnd({end}: {end: LiveEnd}): ReactElement {
  const {t} = useTranslation(LIVE);
  return (
    <Card title={t(`end.${end.result ?? 'unknown'}`)}>
      {end.matchId === null ? (
        <AppText>{t('end.noMatch')}</AppText>
      ) : (
        <WayToReview matchId={end.matchId} />
      )}
    </Card>
  );
}

/** The match is not found until it is imported. The notification socket has it read again then, and when its review is ready. */
function WayToReview({matchId}: {matchId: number}): ReactElement {
  const {t} = useTranslation(LIVE);
  const navigation = useNavigation();
  const {data: match} = useMatchDetail(matchId);
  if (!match) {
    return (
      <>
        <AppText>{t('end.importing')}</AppText>
        <Button
          kind="quiet"
          label={t('end.seeMatches')}
          onPress={() => navigation.navigate('Home', {screen: 'Matches'})}
        />
      </>
    );
  }
  const {review} = match;
  return review?.status === 'ready' ? (
    <>
      <AppText>{t('end.reviewed')}</AppText>
      <Button
        label={t('end.openReview')}
        onPress={() => navigation.navigate('Review', {reviewId: review.id})}
      />
    </>
  ) : (
    <>
      <AppText>
        {t(review?.status === 'pending' ? 'end.imported' : 'end.unreviewed')}
      </AppText>
      <Button
        label={t('end.openMatch')}
        onPress={() => navigation.navigate('MatchDetail', {matchId})}
      />
    </>
  );
}
