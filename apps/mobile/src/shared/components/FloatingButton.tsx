import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, shadows, space} from '../constants';
import {useBottomInset} from '../hooks/useBottomInset';
import {Glyph} from './Glyph';
import {Touchable} from './Touchable';

const SIZE = 56;

/** The room that a list leaves at its foot, so that the button hides nothing. */
export function FloatingButtonClearance(): ReactElement {
  return <View style={styles.clearance} />;
}

interface Props {
  label: string;
  onPress: () => void;
}

export function FloatingButton({label, onPress}: Props): ReactElement {
  const bottom = useBottomInset() + space.xl;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.disc, {bottom}]}>
      <Glyph name="plus" color="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  clearance: {height: SIZE},
  disc: {
    position: 'absolute',
    right: space.xl,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.primary,
  },
});
