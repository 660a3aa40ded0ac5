import {useCallback, useRef, type RefObject} from 'react';
import type {ScrollView, View} from 'react-native';
import {space} from '@shared/constants';
import {useReducedMotion} from '@shared/hooks/useReducedMotion';

interface PageJumps {
  page: RefObject<ScrollView | null>;
  /** Brings a direct child of the page to its top. */
  jumpTo: (child: RefObject<View | null>) => void;
}

export function usePageJumps(): PageJumps {
  const animated = !useReducedMotion();
  const page = useRef<ScrollView>(null);
  const jumpTo = useCallback<PageJumps['jumpTo']>(
    child =>
      child.current?.measure((_x, y) =>
        page.current?.scrollTo({y: y - space.sm, animated}),
      ),
    [animated],
  );
  return {page, jumpTo};
}
