import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {colors, radius, shadows, space} from '../constants';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {Column, Divider} from './Layout';
import {Touchable} from './Touchable';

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
  danger?: boolean;
}

export function GroupRow({
  value,
  onPress,
  ...wording
}: Wording & {value?: string; onPress?: () => void}): ReactElement {
  const content = (
    <>
      <RowWording {...wording} />
      {value ? <AppText color="textSecondary">{value}</AppText> : null}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      {!wording.danger && <Glyph name="chevron-right" size={20} />}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...wording
}: Wording & {
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <RowWording {...wording} />
      {/* The whole row is the control; the switch only shows its state. */}
      <View aria-hidden style={styles.inert}>
        <Switch
          value={value}
          thumbColor={colors.card}
          trackColor={{false: colors.borderStrong, true: colors.good}}
        />
      </View>
    </Touchable>
  );
}

function RowWording({label, caption, danger}: Wording): ReactElement {
  return (
    <Column fill>
      <AppText
        variant="row"
        color={danger ? 'bad' : 'text'}
        style={styles.label}>
        {label}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  group: {
    borderRadius: radius.group,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  label: {fontWeight: '500'},
  inert: {pointerEvents: 'none'},
});
