import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Row} from '@shared/components';
import {useLegalLinks} from '../hooks/useLegalLinks';

export function LegalLinks(): ReactElement {
  return (
    <Row wrap style={styles.links}>
      {useLegalLinks().map(link => (
        <Button key={link.label} kind="link" {...link} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({links: {justifyContent: 'center'}});
