import {useIsFocused} from '@react-navigation/native';
import noop from 'lodash/noop';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useReducer,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {space} from '../constants';

const Banner = createContext<ReactNode>(null);
const Overlays = createContext<{count: number; add: (change: number) => void}>({
  count: 0,
  add: noop,
});

/** Shows `banner` in one place: in the open sheet or dialog, which lies over all else, or on the page in view. */
export function BannerProvider({
  banner,
  children,
}: {
  banner: ReactNode;
  children: ReactNode;
}): ReactElement {
  const [count, add] = useReducer(
    (sum: number, change: number) => sum + change,
    0,
  );
  const overlays = useMemo(() => ({count, add}), [count]);
  return (
    <Banner value={banner}>
      <Overlays value={overlays}>{children}</Overlays>
    </Banner>
  );
}

/** Floats over the top of a page's content, which does not move under the thumb. */
export function PageBannerSlot(): ReactElement | null {
  const banner = useContext(Banner);
  const {count} = useContext(Overlays);
  const isFocused = useIsFocused();
  return banner && isFocused && count === 0 ? (
    <View style={[styles.slot, styles.floating]}>{banner}</View>
  ) : null;
}

/** Takes room of its own, so that it covers none of the sheet or dialog. */
export function OverlayBannerSlot(): ReactElement | null {
  const banner = useContext(Banner);
  const {add} = useContext(Overlays);
  useEffect(() => {
    add(1);
    return () => add(-1);
  }, [add]);
  // On Android a modal is a window of its own, which the app's gesture root does not reach.
  return banner ? (
    <GestureHandlerRootView style={styles.slot}>
      {banner}
    </GestureHandlerRootView>
  ) : null;
}

const styles = StyleSheet.create({
  slot: {padding: space.sm},
  floating: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
});
