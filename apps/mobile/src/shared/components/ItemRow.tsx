import type {ReactElement, ReactNode} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import {space, type ColorName} from '../constants';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {Column} from './Layout';
import {Surface} from './Touchable';

/** From this font scale on, a title has no room beside its trailing part. */
const STACKED_FONT_SCALE = 1.5;

export interface ItemRowProps extends ViewProps {
  title: string;
  titleColor?: ColorName;
  /** Beside the title, or under it where there is no room. */
  tag?: ReactNode;
  caption?: string;
  /** A HeroImage, ArtTile or IconTile. */
  leading?: ReactNode;
  /** Without it, a row that can be tapped ends in an arrow. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A title over a caption, with no background of its own. */
export function ItemRow({
  title,
  titleColor,
  tag,
  caption,
  leading,
  trailing,
  style,
  ...rest
}: ItemRowProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const isStacked = fontScale >= STACKED_FONT_SCALE && Boolean(trailing);
  return (
    <Surface {...rest} style={[styles.row, style]}>
      {leading}
      <Column fill style={styles.wording}>
        <View style={styles.titleLine}>
          <AppText variant="row" color={titleColor}>
            {title}
          </AppText>
          {tag}
        </View>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
        {isStacked && <View style={styles.stacked}>{trailing}</View>}
      </Column>
      {!isStacked &&
        (trailing ??
          (rest.onPress && <Glyph name="chevron-right" size={20} />))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  wording: {gap: 2},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  stacked: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
  },
});
