import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radius, shadows, space} from '../constants';
import {AppText} from './AppText';
import {Glyph, type GlyphName} from './Glyph';
import {Touchable} from './Touchable';

const INK = {
  primary: 'onFill',
  danger: 'onFill',
  quiet: 'textQuiet',
  link: 'primary',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof INK;
  icon?: GlyphName;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
}: Props): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-label={label}
      aria-busy={busy}
      style={[styles.pill, styles[kind]]}>
      {busy ? (
        <ActivityIndicator color={colors[INK[kind]]} />
      ) : (
        icon && <Glyph name={icon} size={20} color={INK[kind]} />
      )}
      <AppText variant="row" color={INK[kind]} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.xl,
    borderRadius: radius.pill,
  },
  primary: {backgroundColor: colors.primary, boxShadow: shadows.primary},
  danger: {backgroundColor: colors.bad},
  quiet: {backgroundColor: colors.border},
  link: {paddingHorizontal: space.sm},
});
