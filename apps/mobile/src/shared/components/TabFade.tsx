import {useNavigationState, useRoute} from '@react-navigation/native';
import {
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {motionMs} from '../constants';
import {useReducedMotion} from '../hooks/useReducedMotion';

/** Eases a tab in when it is chosen. Not on every focus: a swipe back has shown the tab already, and it would blink. */
export function TabFade({children}: {children: ReactNode}): ReactElement {
  const [shown] = useState(() => new Animated.Value(0));
  const reduced = useReducedMotion();
  const {key} = useRoute();
  const isChosen = useNavigationState(
    ({routes, index}) => routes[index]?.key === key,
  );
  useLayoutEffect(() => {
    if (isChosen) {
      shown.setValue(0);
      Animated.timing(shown, {
        toValue: 1,
        duration: reduced ? 0 : motionMs.normal,
        useNativeDriver: true,
      }).start();
    }
  }, [isChosen, shown, reduced]);
  const scale = shown.interpolate({inputRange: [0, 1], outputRange: [0.98, 1]});
  return (
    <Animated.View
      style={[styles.fill, {opacity: shown, transform: [{scale}]}]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
