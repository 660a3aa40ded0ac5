import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, radius, shadows, space} from '../constants';
import {AppText} from './AppText';
import {Column, Row} from './Layout';

interface Props {
  title: string;
  children: ReactNode;
}

export function ProgressCard({title, children}: Props): ReactElement {
  return (
    <View style={styles.card}>
      <Row gap="md" aria-live="polite" style={styles.band}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <AppText variant="row" color="primary">
          {title}
        </AppText>
      </Row>
      <Column gap="md" style={styles.body}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.dialog,
    overflow: 'hidden',
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  band: {
    paddingVertical: space.lg,
    paddingHorizontal: space.xl,
    backgroundColor: colors.primaryTint,
  },
  body: {padding: space.xl},
});
