import type {ReviewContent} from '@gma/contract';
import clamp from 'lodash/clamp';
import throttle from 'lodash/throttle';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import {Animated} from 'react-native';
import {
  chanceAt,
  nearestTo,
  SAME_MOMENT_SEC,
  type Moment,
} from '../services/moments';

/** The clock, the map and the cards cost too much to draw on every frame of a drag, so they follow this often. */
const FOLLOW_MS = 125;

interface WalkPosition {
  /** The moment whose card is shown. */
  index: number;
  /** That moment, unless a drag has left the cursor elsewhere. */
  moment: Moment | undefined;
  /** The second that the clock and the map show, and the win chance then. */
  reading: {timeSec: number; p: number};
  /** The second as `x` and the win chance as `y`. It keeps up with a finger, as moving it draws nothing else. */
  cursor: Animated.ValueXY;
  choose: (index: number) => void;
  scrub: (timeSec: number) => void;
  /** As `scrub`, but everything follows at once. */
  jumpTo: (timeSec: number) => void;
}

/** A second, where given, wins over a moment. */
interface Start {
  momentId?: string;
  startSec?: number;
}

function shownAt(
  {momentId, startSec}: Start,
  moments: Moment[],
): {index: number; draggedSec?: number} {
  if (startSec === undefined) {
    return {index: moments.findIndex(({id}) => id === momentId)};
  }
  const index = nearestTo(moments, startSec);
  const offSec = Math.abs((moments[index]?.timeSec ?? Infinity) - startSec);
  return {index, draggedSec: offSec > SAME_MOMENT_SEC ? startSec : undefined};
}

export function useWalkPosition(
  {winProbability: curve, durationSec}: ReviewContent,
  moments: Moment[],
  start: Start,
): WalkPosition {
  const [shown, setShown] = useState(() => shownAt(start, moments));
  const index = clamp(shown.index, 0, Math.max(0, moments.length - 1));
  const moment = shown.draggedSec === undefined ? moments[index] : undefined;
  const timeSec = shown.draggedSec ?? moment?.timeSec ?? 0;
  const p = moment?.price?.wpBefore ?? chanceAt(curve, timeSec);

  const [cursor] = useState(() => new Animated.ValueXY({x: timeSec, y: p}));
  useLayoutEffect(() => {
    if (moment) {
      cursor.setValue({x: timeSec, y: p});
    }
  }, [cursor, moment, timeSec, p]);

  const follow = useMemo(
    () =>
      throttle(
        (sec: number) =>
          setShown({index: nearestTo(moments, sec), draggedSec: sec}),
        FOLLOW_MS,
      ),
    [moments],
  );
  useEffect(() => () => follow.cancel(), [follow]);
  const scrub = useCallback(
    (toSec: number) => {
      const sec = clamp(Math.round(toSec), 0, durationSec);
      cursor.setValue({x: sec, y: chanceAt(curve, sec)});
      follow(sec);
    },
    [cursor, curve, follow, durationSec],
  );

  return {
    index,
    moment,
    reading: useMemo(() => ({timeSec, p}), [timeSec, p]),
    cursor,
    choose: useCallback(
      chosen => {
        follow.cancel();
        setShown({index: chosen});
      },
      [follow],
    ),
    scrub,
    jumpTo: useCallback(
      sec => {
        scrub(sec);
        follow.flush();
      },
      [scrub, follow],
    ),
  };
}
