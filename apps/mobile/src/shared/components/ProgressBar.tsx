import clamp from 'lodash/clamp';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {accents, colors, radius, type Accent} from '../constants';

interface Props {
  /** 0 to 1. */
  value: number;
  label: string;
  accent?: Accent;
}

export function ProgressBar({
  value,
  label,
  accent = 'primary',
}: Props): ReactElement {
  const percent = Math.round(clamp(value, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.bar,
          {
            width: `${percent}%`,
            backgroundColor: colors[accents[accent].strong],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 8, borderRadius: radius.pill, backgroundColor: colors.border},
  bar: {height: '100%', borderRadius: radius.pill},
});
