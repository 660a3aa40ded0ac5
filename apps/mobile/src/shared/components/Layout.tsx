import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, space} from '../constants';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({gap, fill, style, ...rest}: ColumnProps): ReactElement {
  return (
    <View
      {...rest}
      style={[gap && {gap: space[gap]}, fill && styles.fill, style]}
    />
  );
}

interface RowProps extends ColumnProps {
  /** Aligns to the top rather than the middle. */
  top?: boolean;
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
}

export function Row({
  gap = 'sm',
  top,
  wrap,
  spread,
  style,
  ...rest
}: RowProps): ReactElement {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[
        styles.row,
        top && styles.top,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  top: {alignItems: 'flex-start'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
  divider: {height: 1, backgroundColor: colors.border},
});
