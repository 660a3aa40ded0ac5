import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {colors, radius, shadows, space} from '../constants';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {ItemRow} from './ItemRow';
import {Divider, Row} from './Layout';

/** One card of `GroupRow`s and `SwitchRow`s, with a line between each two. */
export function RowGroup({children}: {children: ReactNode}): ReactElement {
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface Wording {
  label: string;
  caption?: string;
}

export function GroupRow({
  label,
  value,
  danger,
  ...row
}: Wording & {
  value?: string;
  danger?: boolean;
  onPress?: () => void;
}): ReactElement {
  return (
    <ItemRow
      {...row}
      title={label}
      titleColor={danger ? 'bad' : 'text'}
      trailing={
        <Row>
          {value ? <AppText color="textSecondary">{value}</AppText> : null}
          {row.onPress && !danger && <Glyph name="chevron-right" size={20} />}
        </Row>
      }
      style={styles.row}
    />
  );
}

/** The web build colours the thumb of a switch that is on by a prop of its own. */
const THUMB = {thumbColor: colors.card, activeThumbColor: colors.card};

export function SwitchRow({
  label,
  caption,
  value,
  onChange,
}: Wording & {
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  return (
    <ItemRow
      role="switch"
      aria-checked={value}
      title={label}
      caption={caption}
      onPress={() => onChange(!value)}
      trailing={
        // The whole row is the control; the switch only shows its state.
        <View aria-hidden style={styles.inert}>
          <Switch
            {...THUMB}
            value={value}
            trackColor={{false: colors.borderStrong, true: colors.good}}
          />
        </View>
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  group: {
    borderRadius: radius.group,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
  row: {padding: space.lg},
  inert: {pointerEvents: 'none'},
});
