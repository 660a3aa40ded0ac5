import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../constants';
import {AppText} from './AppText';
import {Column} from './Layout';

interface Props {
  title: string;
  hint?: string;
  children: ReactNode;
}

/** A heading on the page's background, over one or more cards. */
export function Section({title, hint, children}: Props): ReactElement {
  return (
    <Column role="region" aria-label={title} gap="md" style={styles.section}>
      <Column>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {hint ? (
          <AppText variant="chip" color="textSecondary">
            {hint}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({section: {marginTop: space.md}});
