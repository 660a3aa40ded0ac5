import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../constants';
import {AppText} from './AppText';
import {Column} from './Layout';

/** The one thing to practise, set off in solid blue. */
export function Drill({
  label,
  text,
}: {
  label: string;
  text: string;
}): ReactElement {
  return (
    <Column gap="xs" style={styles.drill}>
      <AppText variant="overline" color="primaryTint">
        {label}
      </AppText>
      <AppText variant="row" color="onFill">
        {text}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  drill: {
    padding: space.md,
    borderRadius: radius.group,
    backgroundColor: colors.primary,
  },
});
