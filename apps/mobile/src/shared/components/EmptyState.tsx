import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../constants';
import {AppText} from './AppText';
import {Glyph, type GlyphName} from './Glyph';
import {Column} from './Layout';

interface Props {
  icon: GlyphName;
  title: string;
  hint: string;
  /** What to do next, usually a button. */
  children?: ReactNode;
}

export function EmptyState({icon, title, hint, children}: Props): ReactElement {
  return (
    <Column gap="md" style={styles.state}>
      <Glyph name={icon} size={48} color="borderStrong" />
      <Column gap="xs">
        <AppText role="heading" variant="cardTitle" centered>
          {title}
        </AppText>
        <AppText color="textSecondary" centered>
          {hint}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.section,
  },
});
