import type {ListedMatch} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {z} from 'zod';
import {useOffline} from '@core/connectivity';
import {useStoredState} from '@core/storage';
import {QuotaLine} from '@features/review/components/QuotaLine';
import {useReviewRequest} from '@features/review/queries/review';
import {
  AppText,
  Button,
  Callout,
  Card,
  ErrorNote,
  GameHeading,
  IconButton,
  Row,
} from '@shared/components';
import {space} from '@shared/constants';
import {dayAndTime, dotted} from '@shared/utils/format';
import {matchListQuery} from '../queries/matchList';
import {bestFirstGame} from '../services/firstReview';
import {MATCHES} from '../strings';

const PARSING_POLL_MS = 15_000;

/** Until a game has been reviewed: the best one to start with, and word of the replays still to come. */
export function FirstReviewCard({
  matches,
}: {
  matches: ListedMatch[];
}): ReactElement | null {
  const {t} = useTranslation(MATCHES);
  const navigation = useNavigation();
  const isOffline = useOffline();
  const request = useReviewRequest();
  const [isDismissed, setIsDismissed] = useStoredState(
    'firstReviewDismissed',
    z.boolean(),
    false,
  );
  const isDue =
    isDismissed === false &&
    !isOffline &&
    !matches.some(match => match.reviewed);
  const game = bestFirstGame(matches);
  const awaited = matches.filter(({replay}) => replay === 'awaited').length;
  useInfiniteQuery({
    ...matchListQuery,
    refetchOnMount: false,
    refetchInterval: isDue && awaited > 0 && PARSING_POLL_MS,
  });
  if (!isDue) {
    return null;
  }
  return (
    <>
      {game && (
        <Card
          chosen
          role="region"
          aria-label={t('first.title')}
          style={styles.card}>
          <Row spread style={styles.heading}>
            <AppText role="heading" variant="overline" color="primary">
              {t('first.title')}
            </AppText>
            <IconButton
              icon="close"
              label={t('first.dismiss')}
              onPress={() => setIsDismissed(true)}
            />
          </Row>
          <GameHeading
            heroId={game.hero}
            result={game.result}
            caption={dotted(
              `${game.kills} / ${game.deaths} / ${game.assists}`,
              dayAndTime(game.startedAt),
            )}
          />
          <AppText color="textQuiet">
            {t(`first.why.${game.result ?? 'win'}`)}
          </AppText>
          <ErrorNote error={request.error} />
          <Button
            icon="whistle-outline"
            label={t('first.open')}
            busy={request.isPending}
            onPress={() =>
              request.mutate(game.id, {
                onSuccess: ({id}) =>
                  navigation.navigate('Review', {reviewId: id}),
              })
            }
          />
          <QuotaLine kind={game.kind} />
        </Card>
      )}
      {awaited > 0 && (
        <Callout
          icon="timer-sand"
          text={t('first.parsing', {count: awaited})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.sm},
  // The close button's room for a thumb reaches into the card's padding.
  heading: {marginVertical: -space.md, marginRight: -space.md},
});
