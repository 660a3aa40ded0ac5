import {useState, type ReactElement, type ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from 'react-native-gesture-handler';
import {
  accents,
  colors,
  motionMs,
  radius,
  space,
  type Accent,
} from '../constants';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {AppText} from './AppText';
import {Glyph, type GlyphName} from './Glyph';
import {IsSwiped} from './Touchable';

/** A shorter move is a tap. */
const START_DISTANCE = 12;
/** How far a row must go to act, and how much of its action then shows. */
const ACTION_WIDTH = 96;
const UP_DISTANCE = 32;
/** A flick counts as far as it would travel in this time. */
const FLICK_SEC = 0.1;

interface Point {
  x: number;
  y: number;
}

interface Props {
  onSwipe: () => void;
  children: ReactNode;
}

interface ActionProps extends Props {
  icon: GlyphName;
  label: string;
  accent?: Accent;
  disabled?: boolean;
}

/** A swipe to the left shows an action, and a full one runs it. The row must offer it as a button too. */
export function SwipeAction({
  icon,
  label,
  accent = 'primary',
  disabled,
  onSwipe,
  children,
}: ActionProps): ReactElement {
  const {offset, isDragged, follow} = useDrag();
  // To the left only: up and down scroll the list, and to the right is the way back on iOS.
  const pan = follow(Gesture.Pan(), ({x}) => ({x: Math.min(0, x), y: 0}))
    .enabled(!disabled)
    .activeOffsetX(-START_DISTANCE)
    .failOffsetY([-START_DISTANCE, START_DISTANCE])
    .onEnd(({translationX}, wasReleased) => {
      if (wasReleased && translationX < -ACTION_WIDTH) {
        onSwipe();
      }
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {isDragged && (
          <View
            aria-hidden
            style={[
              StyleSheet.absoluteFill,
              styles.behind,
              {backgroundColor: colors[accents[accent].strong]},
            ]}>
            <View style={styles.action}>
              <Glyph name={icon} color="onFill" />
              <AppText variant="caption" color="onFill" centered>
                {label}
              </AppText>
            </View>
          </View>
        )}
        <Moved offset={offset} isDragged={isDragged}>
          {children}
        </Moved>
      </View>
    </GestureDetector>
  );
}

/** A swipe up or to either side dismisses it. It must offer a button for that too. */
export function SwipeAway({onSwipe, children}: Props): ReactElement {
  const {offset, isDragged, follow} = useDrag();
  const pan = follow(Gesture.Pan(), ({x, y}) =>
    Math.abs(x) > Math.abs(y) ? {x, y: 0} : {x: 0, y: Math.min(0, y)},
  )
    .minDistance(START_DISTANCE)
    .onEnd((end, wasReleased) => {
      const x = end.translationX + end.velocityX * FLICK_SEC;
      const y = end.translationY + end.velocityY * FLICK_SEC;
      if (wasReleased && (Math.abs(x) > ACTION_WIDTH || y < -UP_DISTANCE)) {
        onSwipe();
      }
    });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <Moved offset={offset} isDragged={isDragged}>
          {children}
        </Moved>
      </View>
    </GestureDetector>
  );
}

interface Drag {
  offset: Animated.ValueXY;
  isDragged: boolean;
  /** Has `offset` follow the finger, as far as `limit` allows, and slide back at the end. */
  follow: (pan: PanGesture, limit: (moved: Point) => Point) => PanGesture;
}

function useDrag(): Drag {
  const [offset] = useState(() => new Animated.ValueXY());
  const [isDragged, setIsDragged] = useState(false);
  // Never 0, so that `isDragged` outlasts the click that ends the drag.
  const duration = useReducedMotion() ? 1 : motionMs.quick;
  return {
    offset,
    isDragged,
    follow: (pan, limit) =>
      pan
        .runOnJS(true)
        .onStart(() => setIsDragged(true))
        .onUpdate(({translationX: x, translationY: y}) =>
          offset.setValue(limit({x, y})),
        )
        .onFinalize(() =>
          Animated.timing(offset, {
            toValue: {x: 0, y: 0},
            duration,
            useNativeDriver: true,
          }).start(() => setIsDragged(false)),
        ),
  };
}

function Moved({
  offset,
  isDragged,
  children,
}: Omit<Drag, 'follow'> & {children: ReactNode}): ReactElement {
  return (
    <Animated.View style={{transform: offset.getTranslateTransform()}}>
      <IsSwiped value={isDragged}>{children}</IsSwiped>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  behind: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  action: {width: ACTION_WIDTH, alignItems: 'center', gap: space.xs},
});
