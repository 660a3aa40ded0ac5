import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {matchDetailQuery} from '@shared/queries/matchDetail';

/** Opens a game's review at a time. A game with no review opens as a match, since asking for one spends quota. */
export function useOpenMoment(): (
  matchId: number,
  timeSec: number | null,
) => Promise<void> {
  const navigation = useNavigation();
  const client = useQueryClient();
  return async (matchId, timeSec) => {
    // The match's own screen shows any failure, with a way to retry.
    const match = await client
      .fetchQuery({
        ...matchDetailQuery(matchId),
        retry: false,
        networkMode: 'always',
      })
      .catch(() => null);
    if (timeSec !== null && match?.review?.status === 'ready') {
      navigation.navigate('Walkthrough', {
        reviewId: match.review.id,
        startSec: timeSec,
      });
    } else {
      navigation.navigate('MatchDetail', {matchId});
    }
  };
}
