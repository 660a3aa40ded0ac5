import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {motionMs} from '../constants';
import {useReducedMotion} from '../hooks/useReducedMotion';

/** Eases its screen in whenever that gains focus. */
export function FocusFade({children}: {children: ReactNode}): ReactElement {
  const [shown] = useState(() => new Animated.Value(0));
  const reduced = useReducedMotion();
  useFocusEffect(
    useCallback(() => {
      shown.setValue(0);
      Animated.timing(shown, {
        toValue: 1,
        duration: reduced ? 0 : motionMs.normal,
        useNativeDriver: true,
      }).start();
    }, [shown, reduced]),
  );
  const scale = shown.interpolate({inputRange: [0, 1], outputRange: [0.98, 1]});
  return (
    <Animated.View
      style={[styles.fill, {opacity: shown, transform: [{scale}]}]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
