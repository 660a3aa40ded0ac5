import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radius, shadows, space} from '../constants';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface Props extends ViewProps {
  title?: string;
  chosen?: boolean;
  onPress?: () => void;
}

export function Card({
  title,
  chosen,
  onPress,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const look = [styles.card, chosen && styles.chosen, style];
  const content = (
    <>
      {title ? (
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...rest} aria-selected={chosen} onPress={onPress} style={look}>
      {content}
    </Touchable>
  ) : (
    <View {...rest} style={look}>
      {content}
    </View>
  );
}

const BORDER = 2;

const styles = StyleSheet.create({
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
