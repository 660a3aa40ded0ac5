import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {accents, colors, radius, space, type Accent} from '../constants';
import {AppText} from './AppText';
import {Column, Row} from './Layout';

interface Entry {
  title: string;
  caption?: string;
  /** Fills the dot, which is otherwise hollow. */
  accent?: Accent;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Timeline({entries}: {entries: Entry[]}): ReactElement {
  return (
    <View role="list">
      {entries.map(({title, caption, accent, leading, trailing}, index) => {
        const fill = accent && colors[accents[accent].strong];
        const isLast = index === entries.length - 1;
        return (
          <Row
            key={index}
            role="listitem"
            top
            gap="md"
            style={!isLast && styles.spaced}>
            {!isLast && <View style={styles.rail} />}
            <View
              style={[
                styles.dot,
                fill && {backgroundColor: fill, borderColor: fill},
              ]}
            />
            {leading}
            <Column fill>
              <Row top spread>
                <AppText variant="label">{title}</AppText>
                {trailing ? <View>{trailing}</View> : null}
              </Row>
              {caption ? (
                <AppText variant="chip" color="textSecondary">
                  {caption}
                </AppText>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const DOT = 12;

const styles = StyleSheet.create({
  spaced: {paddingBottom: space.lg},
  rail: {
    position: 'absolute',
    left: DOT / 2 - 1,
    top: DOT,
    bottom: -space.xs,
    width: 2,
    backgroundColor: colors.border,
  },
  dot: {
    width: DOT,
    height: DOT,
    marginTop: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
});
