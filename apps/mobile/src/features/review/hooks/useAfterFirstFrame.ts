import {startTransition, useEffect, useState} from 'react';

/** False until the screen has been drawn once, so that what is out of sight does not hold it up. */
export function useAfterFirstFrame(): boolean {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setIsDrawn(true)),
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDrawn;
}
