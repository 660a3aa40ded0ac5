import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {colors, space} from '../constants';
import {AppText} from './AppText';
import {Column} from './Layout';
import {PageScroll} from './PageScroll';

interface Props {
  art?: ReactNode;
  headline: string;
  subline: string;
  children: ReactNode;
}

/** A whole page without a header, led by a headline. */
export function Landing({
  art,
  headline,
  subline,
  children,
}: Props): ReactElement {
  return (
    <SafeAreaView edges={['top']} style={styles.page}>
      <PageScroll contentContainerStyle={styles.content}>
        {art}
        <Column gap="sm">
          <AppText role="heading" variant="headline">
            {headline}
          </AppText>
          <AppText variant="lead" color="textSecondary">
            {subline}
          </AppText>
        </Column>
        {children}
      </PageScroll>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  content: {justifyContent: 'center', padding: space.xl, gap: space.xl},
});
