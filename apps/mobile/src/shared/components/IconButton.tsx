import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors} from '../constants';
import {Glyph, type GlyphName} from './Glyph';
import {Touchable} from './Touchable';

interface Props {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  busy,
  disabled,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      disabled={disabled || busy}
      style={styles.button}>
      {busy ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Glyph name={icon} color="textQuiet" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {alignItems: 'center'}});
