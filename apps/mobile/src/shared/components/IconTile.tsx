import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {accents, colors, radius, type Accent} from '../constants';
import {Glyph, type GlyphName} from './Glyph';

interface Props {
  icon: GlyphName;
  accent?: Accent;
}

export function IconTile({icon, accent = 'primary'}: Props): ReactElement {
  const {strong, tint} = accents[accent];
  return (
    <View style={[styles.tile, {backgroundColor: colors[tint]}]}>
      <Glyph name={icon} size={22} color={strong} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
