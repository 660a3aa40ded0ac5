import {createContext, useContext, type ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../constants';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** In a browser, a swipe would end by clicking the button on which it began. */
export const IsSwiped = createContext(false);

/** The base of everything that can be tapped: thumb-sized, and dimmed while pressed. */
export function Touchable({style, onPress, ...rest}: Props): ReactElement {
  const isSwiped = useContext(IsSwiped);
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={event => isSwiped || onPress?.(event)}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && !isSwiped && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

/** A view, which is a button where it has an `onPress`. */
export function Surface({
  onPress,
  ...view
}: ViewProps & {onPress?: () => void}): ReactElement {
  return onPress ? (
    <Touchable {...view} onPress={onPress} />
  ) : (
    <View {...view} />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});
