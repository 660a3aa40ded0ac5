import {useNavigation} from '@react-navigation/native';
import type {Moment} from '../services/moments';

/** Opens a review's walk-through, at its first moment unless given one. */
export function useWalkthrough(reviewId: string): (moment?: Moment) => void {
  const navigation = useNavigation();
  return moment =>
    navigation.navigate('Walkthrough', {reviewId, momentId: moment?.id});
}
