import type {HeroState, Recap} from '@gma/contract';
import uniq from 'lodash/uniq';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Column, Row} from '@shared/components';
import {colors, space, type ColorName} from '@shared/constants';
import {REVIEW} from '../strings';

const HEALTH_HEIGHT = 40;
const MANA_HEIGHT = 10;
const STATE_COLORS: Record<HeroState, ColorName> = {
  stunned: 'bad',
  hexed: 'bad',
  muted: 'warning',
  silenced: 'warning',
  immune: 'hill',
};
/** The strip cannot grow, and the sentence beside it has the same facts. */
const SMALL = {
  variant: 'tag',
  color: 'textSecondary',
  maxFontSizeMultiplier: 1.15,
} as const;

/** A death's last ten seconds: health, mana, and a row for each disable and save. */
export function RecapStrip({
  recap: {seconds, saves},
}: {
  recap: Recap;
}): ReactElement | null {
  const {t} = useTranslation(REVIEW);
  const seen = seconds.filter(second => second !== null);
  if (seen.length === 0) {
    return null;
  }
  const bars = (
    of: 'health' | 'mana',
    height: number,
    color: ColorName,
  ): ReactElement[] =>
    seconds.map((second, index) => (
      <View key={index} style={[styles.cell, {height}]}>
        <View
          style={{
            height: `${second?.[of] ?? 0}%`,
            backgroundColor: colors[color],
          }}
        />
      </View>
    ));
  const marks = (isOn: boolean[], color: ColorName): ReactElement[] =>
    isOn.map((on, index) => (
      <View
        key={index}
        style={[styles.cell, on && {backgroundColor: colors[color]}]}
      />
    ));
  return (
    <Column
      accessible
      role="img"
      testID="recap-strip"
      aria-label={t('recap.label', {
        health: seen.map(second => `${second.health}%`).join(', '),
      })}
      style={styles.strip}>
      <Line label={t('recap.health')}>
        {bars('health', HEALTH_HEIGHT, 'good')}
      </Line>
      <Line label={t('recap.mana')}>
        {bars('mana', MANA_HEIGHT, 'primary')}
      </Line>
      {uniq(seen.flatMap(second => second.state ?? [])).map(state => (
        <Line key={state} label={t(`recap.state.${state}`)}>
          {marks(
            seconds.map(second => second?.state === state),
            STATE_COLORS[state],
          )}
        </Line>
      ))}
      {saves.map(({name, ready}) => (
        <Line key={name} label={t('recap.ready', {name})}>
          {marks(ready, 'textQuiet')}
        </Line>
      ))}
      <Line label="">
        <Row spread style={styles.axis}>
          <AppText {...SMALL}>{t('recap.start')}</AppText>
          <AppText {...SMALL}>{t('recap.end')}</AppText>
        </Row>
      </Line>
    </Column>
  );
}

function Line({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Row aria-hidden gap="xs">
      <AppText {...SMALL} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.cells}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {gap: space.xs},
  label: {width: '34%'},
  cells: {flex: 1, flexDirection: 'row', gap: 2},
  cell: {
    flex: 1,
    height: MANA_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 2,
    backgroundColor: colors.page,
  },
  axis: {flex: 1},
});
