import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {accents, type Accent} from '../constants';
import {AppText} from './AppText';

interface Props {
  label: string;
  value: string;
  /** A comparison under the label. */
  note?: string;
  accent?: Accent;
}

/** A number over its name. Several share a wrapping `Row`. */
export function Figure({
  label,
  value,
  note,
  accent = 'neutral',
}: Props): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText
        variant="title"
        color={accent === 'neutral' ? 'text' : accents[accent].strong}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {note ? (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({figure: {flexGrow: 1}});
