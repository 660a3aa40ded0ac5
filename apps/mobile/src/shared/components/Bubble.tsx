import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, shadows, space} from '../constants';
import {AppText} from './AppText';

interface Props {
  text: string;
  /** The player's own message. */
  mine: boolean;
  time?: string;
}

export function Bubble({text, mine, time}: Props): ReactElement {
  return (
    <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
      <AppText selectable variant="lead" color={mine ? 'onFill' : 'text'}>
        {text}
      </AppText>
      {time ? (
        <AppText variant="tag" color={mine ? 'primaryTint' : 'textSecondary'}>
          {time}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: 18,
    boxShadow: shadows.row,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 4,
    backgroundColor: colors.primary,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    backgroundColor: colors.card,
  },
});
