import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import type {ComponentProps, ReactElement} from 'react';
import {colors, type ColorName} from '../constants';

export type GlyphName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: GlyphName;
  size?: number;
  color?: ColorName;
}

/** An icon. Screen readers skip it, so the text or control around it carries the meaning. */
export function Glyph({
  name,
  size = 24,
  color = 'textSecondary',
}: Props): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
