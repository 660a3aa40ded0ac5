import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {colors, typography, type ColorName} from '../constants';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  bold,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text
      {...rest}
      style={[
        typography[variant],
        styles.text,
        {color: colors[color]},
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  bold: {fontWeight: '700'},
  centered: {textAlign: 'center'},
});
