import type {ReviewContent} from '@gma/contract';
import {memo, useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {AppText} from '@shared/components';
import {motionMs, space} from '@shared/constants';
import {useReducedMotion} from '@shared/hooks/useReducedMotion';
import {useAfterFirstFrame} from '../../hooks/useAfterFirstFrame';
import type {Moment} from '../../services/moments';
import {REVIEW} from '../../strings';
import {OWN_LAYER} from './cursor';
import {MomentCard} from './MomentCard';

/** A shorter move is a tap, and an upward one scrolls the card. */
const START_DISTANCE = 12;
const TURN_DISTANCE = 56;
/** A flick counts as far as it would travel in this time. */
const FLICK_SEC = 0.1;

interface Props {
  review: ReviewContent;
  moments: Moment[];
  index: number;
  /** False during a drag along the chart, which passes cards faster than they could slide. */
  slides: boolean;
  onChoose: (index: number) => void;
}

/** The cards side by side, with the edges of its neighbours showing beside the chosen one. */
export const MomentPager = memo(function MomentPagerView({
  review,
  moments,
  index,
  slides,
  onChoose,
}: Props): ReactElement {
  const {t} = useTranslation(REVIEW);
  const cardWidth = useWindowDimensions().width - 2 * space.lg;
  const step = cardWidth + space.sm;
  const [offset] = useState(() => new Animated.Value(-index * step));
  const scroller = useRef<ScrollView>(null);
  const duration = useReducedMotion() || !slides ? 0 : motionMs.quick;
  const drawsAll = useAfterFirstFrame();

  const [swipes, setSwipes] = useState(0);
  useEffect(() => {
    Animated.timing(offset, {
      toValue: -index * step,
      duration,
      useNativeDriver: true,
    }).start();
    // A swipe that fell short slides back too.
  }, [offset, index, step, duration, swipes]);
  const scrolledY = useRef(0);
  useEffect(() => {
    if (scrolledY.current > 0) {
      scroller.current?.scrollTo({y: 0, animated: false});
    }
  }, [index]);

  const pan = Gesture.Pan()
    .enabled(moments.length > 0)
    .runOnJS(true)
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .failOffsetY([-START_DISTANCE, START_DISTANCE])
    .onUpdate(({translationX}) => offset.setValue(translationX - index * step))
    .onEnd(({translationX, velocityX}, wasReleased) => {
      const reach = translationX + velocityX * FLICK_SEC;
      const next = index - Math.sign(reach);
      const turns =
        wasReleased && Math.abs(reach) > TURN_DISTANCE && moments[next];
      onChoose(turns ? next : index);
      setSwipes(swipes + 1);
    });

  return (
    <ScrollView
      ref={scroller}
      onScroll={({nativeEvent}) =>
        (scrolledY.current = nativeEvent.contentOffset.y)
      }
      scrollEventThrottle={100}
      contentContainerStyle={styles.fill}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false} style={[styles.fill, styles.window]}>
          {moments.length === 0 && (
            <AppText color="textQuiet">{t('walk.none')}</AppText>
          )}
          <Animated.View
            style={[
              styles.fill,
              {transform: [OWN_LAYER, {translateX: offset}]},
            ]}>
            {moments.map(
              (moment, place) =>
                (place === index || drawsAll) && (
                  <Slide
                    key={moment.id}
                    review={review}
                    moment={moment}
                    isChosen={place === index}
                    isFar={Math.abs(place - index) > 1}
                    left={place * step}
                    width={cardWidth}
                  />
                ),
            )}
          </Animated.View>
        </View>
      </GestureDetector>
    </ScrollView>
  );
});

interface SlideProps extends Pick<Props, 'review'> {
  moment: Moment;
  isChosen: boolean;
  /** Neither the chosen card nor its neighbour. */
  isFar: boolean;
  left: number;
  width: number;
}

const Slide = memo(function SlideView({
  review,
  moment,
  isChosen,
  isFar,
  left,
  width,
}: SlideProps): ReactElement {
  return (
    <View
      testID={isChosen ? 'chosen-moment' : undefined}
      aria-hidden={!isChosen}
      style={[
        isChosen ? styles.fill : styles.aside,
        isFar && styles.far,
        {width, left},
      ]}>
      <MomentCard moment={moment} review={review} />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  window: {
    overflow: 'hidden',
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  // Only the chosen card sets the height that scrolls.
  aside: {position: 'absolute', top: 0},
  // Stays laid out, ready for a drag, but is not painted on every frame.
  far: {height: 0, overflow: 'hidden'},
});
