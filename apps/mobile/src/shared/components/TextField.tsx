import type {ReactElement} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {colors, radius, space, TOUCH_TARGET, typography} from '../constants';
import {AppText} from './AppText';
import {Column} from './Layout';

interface Props extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({label, error, style, ...rest}: Props): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        {...rest}
        style={[styles.input, error ? styles.invalid : null, style]}
      />
      {error ? (
        <AppText role="alert" variant="chip" color="bad">
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    padding: space.md,
    fontSize: typography.cardTitle.fontSize,
    color: colors.text,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  invalid: {borderColor: colors.bad},
});
