import type {ReviewItem} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import {AppText, ArtTile, Column, Row} from '@shared/components';
import {accents, colors, radius, space} from '@shared/constants';
import {dotted, gameClock} from '@shared/utils/format';
import {REVIEW} from '../../strings';

const VERDICT_ACCENTS = {right: 'good', late: 'warning', wrong: 'bad'} as const;
const DOT = 10;

/** Each item on the game's clock, against the time at which peers have it. */
export function ItemLine({items}: {items: ReviewItem[]}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const lastSec = Math.max(
    1,
    ...items.flatMap(({timeSec, usualSec}) => [timeSec ?? 0, usualSec ?? 0]),
  );
  const along = (sec: number): DimensionValue =>
    `${(100 * Math.max(0, sec)) / lastSec}%`;
  return (
    <Column gap="sm">
      {items.map(
        ({name, imageUrl, timeSec, usualSec, verdict, instead}, index) => {
          const ink = verdict
            ? accents[VERDICT_ACCENTS[verdict]].strong
            : 'primary';
          const judged =
            instead === null
              ? verdict && t(`builds.verdict.${verdict}`)
              : t('builds.instead', {name: instead});
          const time = timeSec !== null && gameClock(timeSec);
          const usual =
            usualSec !== null && t('builds.usual', {time: gameClock(usualSec)});
          return (
            <Row
              key={index}
              accessible
              role="img"
              aria-label={dotted(name, time, usual, judged)}
              gap="md">
              <ArtTile name={name} imageUrl={imageUrl} size={32} />
              <Column fill gap="xs">
                <Row spread top wrap gap="xs">
                  <AppText variant="chip" bold>
                    {name}
                    {judged && (
                      <AppText
                        variant="chip"
                        color={ink}
                        style={styles.verdict}>
                        {`  ${judged}`}
                      </AppText>
                    )}
                  </AppText>
                  {time && (
                    <AppText variant="chip" bold style={styles.time}>
                      {usual && (
                        <AppText
                          variant="caption"
                          color="textSecondary"
                          style={styles.verdict}>{`${usual}  `}</AppText>
                      )}
                      {time}
                    </AppText>
                  )}
                </Row>
                {timeSec !== null && (
                  <View style={styles.track}>
                    <View style={styles.rail} />
                    {usualSec !== null && (
                      <>
                        <View
                          style={[
                            styles.gap,
                            {
                              left: along(Math.min(timeSec, usualSec)),
                              width: along(Math.abs(timeSec - usualSec)),
                              backgroundColor: colors[ink],
                            },
                          ]}
                        />
                        <View
                          style={[
                            styles.mark,
                            styles.usual,
                            {left: along(usualSec)},
                          ]}
                        />
                      </>
                    )}
                    <View
                      style={[
                        styles.mark,
                        styles.dot,
                        {left: along(timeSec), backgroundColor: colors[ink]},
                      ]}
                    />
                  </View>
                )}
              </Column>
            </Row>
          );
        },
      )}
      {items.some(({usualSec}) => usualSec !== null) && (
        <Row aria-hidden gap="sm" style={styles.key}>
          <View style={[styles.dot, styles.plain]} />
          <AppText variant="caption" color="textSecondary">
            {t('builds.boughtKey')}
          </AppText>
          <View style={styles.usual} />
          <AppText variant="caption" color="textSecondary">
            {t('builds.usualKey')}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  verdict: {fontWeight: '500'},
  time: {flexShrink: 0},
  track: {height: DOT, marginHorizontal: DOT / 2, justifyContent: 'center'},
  rail: {height: 2, marginHorizontal: -DOT / 2, backgroundColor: colors.border},
  gap: {position: 'absolute', height: 4, opacity: 0.4},
  mark: {position: 'absolute', marginLeft: -DOT / 2},
  dot: {width: DOT, height: DOT, borderRadius: radius.pill},
  plain: {backgroundColor: colors.primary},
  usual: {
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    backgroundColor: colors.card,
  },
  key: {justifyContent: 'flex-end', marginTop: space.xs},
});
