import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../constants';
import {AppText} from './AppText';
import {Glyph, type GlyphName} from './Glyph';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  chosen?: boolean;
  icon?: GlyphName;
}

export function Chip({label, onPress, chosen, icon}: Props): ReactElement {
  const ink = chosen ? 'primary' : 'textQuiet';
  return (
    <Touchable onPress={onPress} aria-selected={chosen}>
      <View
        style={[styles.chip, icon && styles.withIcon, chosen && styles.chosen]}>
        <AppText variant="chip" color={ink} bold={chosen}>
          {label}
        </AppText>
        {icon && <Glyph name={icon} size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

/** One line of chips, which scrolls sideways past the page's gutter. */
export function ChipBar({children}: {children: ReactNode}): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withIcon: {paddingLeft: space.md, paddingRight: space.sm},
  chosen: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
  bar: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg},
  chips: {gap: space.sm, paddingHorizontal: space.lg},
});
