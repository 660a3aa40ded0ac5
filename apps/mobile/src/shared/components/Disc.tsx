import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {accents, colors, radius, type Accent} from '../constants';
import {AppText} from './AppText';
import {Glyph, type GlyphName} from './Glyph';

interface Props {
  /** A number, or an icon's name. */
  mark: number | GlyphName;
  accent?: Accent;
}

export function Disc({mark, accent = 'primary'}: Props): ReactElement {
  return (
    <View
      style={[styles.disc, {backgroundColor: colors[accents[accent].strong]}]}>
      {typeof mark === 'number' ? (
        <AppText
          variant="caption"
          bold
          color="onFill"
          maxFontSizeMultiplier={1.3}>
          {mark}
        </AppText>
      ) : (
        <Glyph name={mark} size={15} color="onFill" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
