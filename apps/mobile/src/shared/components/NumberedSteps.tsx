import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Disc} from './Disc';
import {Column, Row} from './Layout';

export function NumberedSteps({
  steps,
}: {
  steps: readonly string[];
}): ReactElement {
  return (
    <Column role="list" gap="md">
      {steps.map((step, index) => (
        <Row key={step} role="listitem" top gap="md">
          <Disc mark={index + 1} />
          <AppText style={styles.text}>{step}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({text: {paddingTop: 2}});
