import type {ReviewContent} from '@gma/contract';
import {useMemo, useState} from 'react';
import {momentsOf, type Moment} from '../services/moments';

export interface ChartCursor {
  /** In time order. */
  moments: Moment[];
  /** The moment whose card is shown. It stays while a drag reads off other times. */
  chosen: Moment | undefined;
  choose: (moment: Moment) => void;
  earlier: Moment | undefined;
  later: Moment | undefined;
}

/** Which moment the chart and the lists point at: the costliest mistake, until the player picks another. */
export function useChartCursor(review: ReviewContent): ChartCursor {
  const moments = useMemo(() => momentsOf(review), [review]);
  // An object, so that choosing the same moment again also gives a new cursor.
  const [choice, setChoice] = useState({id: 'mistake-1'});
  return useMemo(() => {
    const index = Math.max(
      0,
      moments.findIndex(({id}) => id === choice.id),
    );
    return {
      moments,
      chosen: moments[index],
      choose: ({id}) => setChoice({id}),
      earlier: moments[index - 1],
      later: moments[index + 1],
    };
  }, [moments, choice]);
}
