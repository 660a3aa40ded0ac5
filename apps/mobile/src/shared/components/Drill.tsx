import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../constants';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {Column, Row} from './Layout';

/** The one thing to practise, set off in solid blue. */
export function Drill({
  label,
  text,
  target,
}: {
  label: string;
  text: string;
  /** The number to reach, on a line of its own. */
  target?: string | null;
}): ReactElement {
  return (
    <Column gap="xs" style={styles.drill}>
      <AppText variant="overline" color="primaryTint">
        {label}
      </AppText>
      <AppText variant="row" color="onFill">
        {text}
      </AppText>
      {target ? (
        <Row gap="xs" style={styles.target}>
          <Glyph name="flag-checkered" size={16} color="primaryTint" />
          <AppText variant="label" color="onFill">
            {target}
          </AppText>
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  target: {marginTop: space.xs},
  drill: {
    padding: space.md,
    borderRadius: radius.group,
    backgroundColor: colors.primary,
  },
});
