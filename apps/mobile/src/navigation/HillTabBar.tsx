import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText, Glyph, Touchable, type GlyphName} from '@shared/components';
import {colors} from '@shared/constants';
import {useReducedMotion} from '@shared/hooks/useReducedMotion';
import {COMMON} from '@shared/strings';
import type {TabParams} from '@shared/routes';

const ICONS: Record<keyof TabParams, GlyphName> = {
  Matches: 'sword-cross',
  Stats: 'chart-box-outline',
  Coach: 'whistle-outline',
  Meta: 'podium',
  Live: 'access-point',
};

const HEIGHT = 70;
/** Three tabs of 100 units. The slopes pass under the neighbours' labels, and the crest is wider than an icon. */
const HILL =
  'M0 70C72 70 88 69 97 44C107 17 117 3 150 3C183 3 193 17 203 44C212 69 228 70 300 70Z';

export function HillTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation(COMMON);
  const tabWidth = useWindowDimensions().width / state.routes.length;
  const reduced = useReducedMotion();
  const [place] = useState(() => new Animated.Value(state.index));

  useEffect(() => {
    if (reduced) {
      place.setValue(state.index);
    } else {
      Animated.spring(place, {
        toValue: state.index,
        damping: 15,
        stiffness: 120,
        useNativeDriver: true,
      }).start();
    }
  }, [place, reduced, state.index]);

  const translateX = place.interpolate({
    inputRange: [0, 1],
    outputRange: [-tabWidth, 0],
  });

  return (
    <View role="tablist" style={styles.bar}>
      <View style={styles.tabs}>
        <Animated.View style={[styles.hill, {transform: [{translateX}]}]}>
          <Svg
            width={3 * tabWidth}
            height={HEIGHT}
            viewBox={`0 0 300 ${HEIGHT}`}
            preserveAspectRatio="none">
            <Path d={HILL} fill={colors.hill} />
          </Svg>
        </Animated.View>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const active = index === state.index;
          const ink = active ? 'onFill' : 'textSecondary';
          // Each icon rides the hill as it passes beneath.
          const ride = (
            rest: number,
            crest: number,
          ): Animated.AnimatedInterpolation<number> =>
            place.interpolate({
              inputRange: [index - 1, index, index + 1],
              outputRange: [rest, crest, rest],
              extrapolate: 'clamp',
            });
          const open = (): void => {
            navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={active}
              onPress={open}
              style={styles.tab}>
              <Animated.View
                style={{
                  transform: [{translateY: ride(0, -2)}, {scale: ride(1, 1.1)}],
                }}>
                <Glyph name={ICONS[name]} color={ink} />
              </Animated.View>
              <AppText
                variant="tag"
                color={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}>
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <View style={[styles.ground, {height: insets.bottom}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tabs: {flexDirection: 'row', height: HEIGHT},
  hill: {position: 'absolute', top: 0, left: 0},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: 8},
  ground: {backgroundColor: colors.hill},
});
