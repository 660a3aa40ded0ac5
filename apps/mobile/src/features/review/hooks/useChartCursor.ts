import type {ReviewContent} from '@gma/contract';
import {useMemo, useState} from 'react';
import {momentsOf, type Moment} from '../services/moments';

export interface ChartCursor {
  /** In time order. */
  moments: Moment[];
  /** The moment whose card is shown. None at first. It stays while a drag reads off other times. */
  chosen: Moment | undefined;
  choose: (moment: Moment) => void;
}

/** Which moment the chart and the lists point at. `reveal` brings the chart and its card into view. */
export function useChartCursor(
  review: ReviewContent,
  reveal: () => void,
): ChartCursor {
  const moments = useMemo(() => momentsOf(review), [review]);
  // An object, so that choosing the same moment again also gives a new cursor.
  const [choice, setChoice] = useState({id: ''});
  return useMemo(
    () => ({
      moments,
      chosen: moments.find(({id}) => id === choice.id),
      choose: ({id}) => {
        setChoice({id});
        reveal();
      },
    }),
    [moments, choice, reveal],
  );
}
