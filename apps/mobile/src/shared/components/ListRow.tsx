import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Card} from './Card';
import {Column} from './Layout';

interface Props {
  title: string;
  caption?: string;
  /** A HeroImage, ArtTile or IconTile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** What a screen reader says in place of the row's text. */
  label?: string;
  testID?: string;
}

export function ListRow({
  title,
  caption,
  leading,
  trailing,
  label,
  ...rest
}: Props): ReactElement {
  return (
    <Card {...rest} aria-label={label} style={styles.row}>
      {leading}
      <Column fill gap="xs">
        <AppText variant="row">{title}</AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});
