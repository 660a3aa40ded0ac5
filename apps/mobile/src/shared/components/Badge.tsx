import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {accents, colors, radius, space, type Accent} from '../constants';
import {AppText} from './AppText';
import {Glyph, type GlyphName} from './Glyph';

interface Props {
  label: string;
  accent?: Accent;
  /** With an icon the badge is larger, and tinted rather than filled. */
  icon?: GlyphName;
}

export function Badge({label, accent = 'primary', icon}: Props): ReactElement {
  const {strong, tint} = accents[accent];
  return (
    <View
      style={[
        styles.badge,
        icon && styles.large,
        {backgroundColor: colors[icon ? tint : strong]},
      ]}>
      {icon && <Glyph name={icon} size={16} color={strong} />}
      <AppText
        variant={icon ? 'chip' : 'caption'}
        color={icon ? strong : 'onFill'}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingVertical: 3,
    paddingHorizontal: space.sm,
    borderRadius: radius.group,
  },
  large: {paddingVertical: 6, paddingHorizontal: space.md},
  label: {fontWeight: '600'},
});
