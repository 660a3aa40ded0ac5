import type {ReactElement} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {colors, radius, shadows, space} from '../constants';
import {AppText} from './AppText';
import {Surface} from './Touchable';

interface Props extends ViewProps {
  title?: string;
  chosen?: boolean;
  onPress?: () => void;
}

export function Card({
  title,
  chosen,
  style,
  children,
  ...rest
}: Props): ReactElement {
  return (
    <Surface
      {...rest}
      aria-selected={rest.onPress && chosen}
      style={[cardStyles.card, chosen && cardStyles.chosen, style]}>
      {title ? (
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
      ) : null}
      {children}
    </Surface>
  );
}

const BORDER = 2;

export const cardStyles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg - BORDER,
    borderRadius: radius.card,
    borderWidth: BORDER,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
  chosen: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
});
