import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, radius, space, TOUCH_TARGET, typography} from '../constants';
import {COMMON} from '../strings';
import {Glyph} from './Glyph';
import {IconButton} from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({label, value, onChange}: Props): ReactElement {
  const {t} = useTranslation(COMMON);
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={60}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Glyph name="magnify" size={20} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close"
            label={t('clearSearch')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {justifyContent: 'center'},
  input: {
    minHeight: TOUCH_TARGET,
    paddingLeft: space.page,
    paddingRight: TOUCH_TARGET,
    fontSize: typography.cardTitle.fontSize,
    color: colors.text,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  icon: {position: 'absolute', left: space.md, pointerEvents: 'none'},
  clear: {position: 'absolute', right: 0},
});
