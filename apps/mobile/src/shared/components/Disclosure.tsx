import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../constants';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {Column} from './Layout';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  /** Shown in place of the label, which screen readers still get. */
  summary?: ReactNode;
  children: ReactNode;
}

/** A line that opens out into the detail behind a conclusion. */
export function Disclosure({label, summary, children}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column gap="sm" style={!isOpen && styles.closed}>
      <Touchable
        aria-label={label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.line}>
        <Column fill>
          {summary ?? (
            <AppText variant="row" color="primary">
              {label}
            </AppText>
          )}
        </Column>
        <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} color="primary" />
      </Touchable>
      {isOpen && children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The line's height is for the thumb, so it may reach into the padding below.
  closed: {marginBottom: -space.sm},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
});
