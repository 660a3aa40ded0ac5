import type {ReadyReview} from '@gma/contract';
import {useId, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, ClipPath, Defs, Path, Rect} from 'react-native-svg';
import {AppText, Glyph, Row, Touchable} from '@shared/components';
import {accents, colors, radius, space} from '@shared/constants';
import {fixed} from '@shared/utils/format';
import {useChartLabel} from '../../hooks/useChartLabel';
import {useWalkthrough} from '../../hooks/useWalkthrough';
import {useWidth} from '../../hooks/useWidth';
import {chanceAt, momentsOf} from '../../services/moments';
import {REVIEW} from '../../strings';

const HEIGHT = 48;
const INSET = 5;

/** The game's shape at a glance, with its key moments. It opens the walk-through. */
export function WalkthroughLink({review}: {review: ReadyReview}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const open = useWalkthrough(review.id);
  const [width, onLayout] = useWidth();
  const clipId = useId().replace(/\W/g, '');
  const curve = review.winProbability;
  const label = useChartLabel(curve);
  const moments = momentsOf(review);
  const x = (timeSec: number): number =>
    INSET + (Math.max(0, timeSec) / review.durationSec) * (width - 2 * INSET);
  const y = (p: number): number => INSET + (1 - p) * (HEIGHT - 2 * INSET);
  const trace = curve
    .map(({timeSec, p}) => `${fixed(x(timeSec), 1)},${fixed(y(p), 1)}`)
    .join(' ');
  const area = `M${x(0)},${y(0.5)} ${trace} ${x(review.durationSec)},${y(0.5)}Z`;

  return (
    <Touchable
      aria-label={`${t('summary.walkLabel', {count: moments.length})}. ${label}`}
      onPress={() => open()}
      style={styles.link}>
      <View onLayout={onLayout} style={styles.curve}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
            <Defs>
              <ClipPath id={`${clipId}good`}>
                <Rect width={width} height={y(0.5)} />
              </ClipPath>
              <ClipPath id={`${clipId}bad`}>
                <Rect y={y(0.5)} width={width} height={HEIGHT} />
              </ClipPath>
            </Defs>
            {(['good', 'bad'] as const).map(tone => (
              <Path
                key={tone}
                d={area}
                clipPath={`url(#${clipId}${tone})`}
                fill={colors[tone]}
                fillOpacity={0.2}
              />
            ))}
            <Path
              d={`M${trace}`}
              fill="none"
              stroke={colors.primary}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
            {moments.map(({id, timeSec, accent}) => (
              <Circle
                key={id}
                cx={x(timeSec)}
                cy={y(chanceAt(curve, timeSec))}
                r={3.5}
                fill={colors[accents[accent].strong]}
                stroke={colors.card}
              />
            ))}
          </Svg>
        )}
      </View>
      <Row gap="xs" style={styles.pill}>
        <Glyph name="play" size={16} color="onFill" />
        <AppText variant="chip" bold color="onFill">
          {t('summary.walk')}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  curve: {flexGrow: 1, flexBasis: 110, height: HEIGHT},
  pill: {
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
