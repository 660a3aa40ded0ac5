import clamp from 'lodash/clamp';
import throttle from 'lodash/throttle';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {nearestTo, SAME_MOMENT_SEC, type Moment} from '../services/moments';

/** The map and the cards cost too much to draw on every frame of a drag, so they follow this often. */
const FOLLOW_MS = 125;

interface WalkPosition {
  /** The moment whose card is shown. */
  index: number;
  /** Where a drag has left the cursor. Without it, the cursor is on the moment. */
  draggedSec: number | undefined;
  /** `draggedSec`, as far as the map and the cards have followed it. */
  followedSec: number | undefined;
  choose: (index: number) => void;
  scrub: (timeSec: number) => void;
}

/** A second, where given, wins over a moment. */
interface Start {
  momentId?: string;
  startSec?: number;
}

function shownAt(
  {momentId, startSec}: Start,
  moments: Moment[],
): {index: number; followedSec?: number} {
  if (startSec === undefined) {
    return {index: moments.findIndex(({id}) => id === momentId)};
  }
  const index = nearestTo(moments, startSec);
  const offSec = Math.abs((moments[index]?.timeSec ?? Infinity) - startSec);
  return {index, followedSec: offSec > SAME_MOMENT_SEC ? startSec : undefined};
}

export function useWalkPosition(
  moments: Moment[],
  durationSec: number,
  start: Start,
): WalkPosition {
  const [shown, setShown] = useState(() => shownAt(start, moments));
  const [draggedSec, setDraggedSec] = useState(shown.followedSec);
  const follow = useMemo(
    () =>
      throttle(
        (sec: number) =>
          setShown({index: nearestTo(moments, sec), followedSec: sec}),
        FOLLOW_MS,
      ),
    [moments],
  );
  useEffect(() => () => follow.cancel(), [follow]);

  return {
    index: clamp(shown.index, 0, Math.max(0, moments.length - 1)),
    draggedSec,
    followedSec: shown.followedSec,
    choose: useCallback(
      index => {
        follow.cancel();
        setDraggedSec(undefined);
        setShown({index});
      },
      [follow],
    ),
    scrub: useCallback(
      timeSec => {
        const sec = clamp(Math.round(timeSec), 0, durationSec);
        setDraggedSec(sec);
        follow(sec);
      },
      [follow, durationSec],
    ),
  };
}
