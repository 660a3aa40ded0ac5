import {Picker} from '@react-native-picker/picker';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Column} from '@shared/components';
import {
  colors,
  radius,
  space,
  TOUCH_TARGET,
  typography,
} from '@shared/constants';

interface Props<Value> {
  label: string;
  value: Value;
  options: {value: Value; label: string}[];
  onChange: (value: Value) => void;
}

/** iOS draws a wheel, which shows three rows at this height. */
const WHEEL_HEIGHT = 110;

export function PickerField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <View style={styles.frame}>
        <Picker
          aria-label={label}
          selectedValue={value}
          onValueChange={onChange}
          style={styles.picker}
          itemStyle={styles.wheel}>
          {options.map(option => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.input,
    backgroundColor: colors.input,
  },
  picker: {
    minHeight: TOUCH_TARGET,
    borderWidth: 0,
    backgroundColor: colors.input,
    color: colors.text,
    fontSize: typography.lead.fontSize,
  },
  wheel: {height: WHEEL_HEIGHT, color: colors.text},
});
