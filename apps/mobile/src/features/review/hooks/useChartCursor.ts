import type {ReviewContent} from '@gma/contract';
import {useMemo, useState} from 'react';
import {momentsOf, type Moment} from '../services/moments';

export interface ChartCursor {
  /** In time order. */
  moments: Moment[];
  /** The moment whose card is shown. None at first. It stays while a drag reads off other times. */
  chosen: Moment | undefined;
  choose: (moment: Moment) => void;
  earlier: Moment | undefined;
  later: Moment | undefined;
}

/** Which moment the chart and the lists point at. `reveal` brings the chart and its card into view. */
export function useChartCursor(
  review: ReviewContent,
  reveal: () => void,
): ChartCursor {
  const moments = useMemo(() => momentsOf(review), [review]);
  // An object, so that choosing the same moment again also gives a new cursor.
  const [choice, setChoice] = useState({id: ''});
  return useMemo(() => {
    const index = moments.findIndex(({id}) => id === choice.id);
    return {
      moments,
      chosen: moments[index],
      choose: ({id}) => {
        setChoice({id});
        reveal();
      },
      earlier: moments[index - 1],
      later: moments[index + 1],
    };
  }, [moments, choice, reveal]);
}
