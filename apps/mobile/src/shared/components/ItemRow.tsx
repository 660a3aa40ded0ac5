import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {space, type ColorName} from '../constants';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {Column} from './Layout';
import {Surface} from './Touchable';

export interface ItemRowProps extends ViewProps {
  title: string;
  titleColor?: ColorName;
  caption?: string;
  /** A HeroImage, ArtTile or IconTile. */
  leading?: ReactNode;
  /** Without it, a row that can be tapped ends in an arrow. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A title over a caption, with no ground of its own. */
export function ItemRow({
  title,
  titleColor,
  caption,
  leading,
  trailing,
  style,
  ...rest
}: ItemRowProps): ReactElement {
  return (
    <Surface {...rest} style={[styles.row, style]}>
      {leading}
      <Column fill style={styles.wording}>
        <AppText variant="row" color={titleColor}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </Column>
      {trailing ?? (rest.onPress && <Glyph name="chevron-right" size={20} />)}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  wording: {gap: 2},
});
