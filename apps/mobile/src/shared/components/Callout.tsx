import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {accents, colors, radius, space, type Accent} from '../constants';
import {AppText} from './AppText';
import {Glyph, type GlyphName} from './Glyph';
import {Column, Row} from './Layout';

interface Props {
  text: string;
  title?: string;
  /** `bad` is announced to screen readers as an alert. */
  accent?: Accent;
  icon?: GlyphName;
  children?: ReactNode;
}

export function Callout({
  text,
  title,
  accent = 'primary',
  icon,
  children,
}: Props): ReactElement {
  const {strong, tint} = accents[accent];
  const ink = accent === 'primary' ? 'primaryDeep' : strong;
  const isAlert = accent === 'bad';
  return (
    <Row
      top
      role={isAlert ? 'alert' : undefined}
      style={[
        styles.callout,
        isAlert && styles.alert,
        {backgroundColor: colors[tint]},
      ]}>
      {icon && <Glyph name={icon} size={20} color={ink} />}
      <Column fill gap="sm">
        <Column gap="xs">
          {title ? (
            <AppText bold color={ink}>
              {title}
            </AppText>
          ) : null}
          <AppText color={ink}>{text}</AppText>
        </Column>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: {padding: space.md, borderRadius: radius.group},
  alert: {borderLeftWidth: 3, borderColor: colors.bad},
});
