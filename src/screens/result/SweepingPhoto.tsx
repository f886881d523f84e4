import { useEffect, useId } from 'react';
import { View, type ImageURISource } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { CardImage } from '../../components';
import { CARD_ASPECT_RATIO, createStyles, radius, useTheme } from '../../theme';

const SWEEP_DURATION_MS = 1300;
const TRAIL_HEIGHT = 80;

interface SweepingPhotoProps {
  source: ImageURISource | null;
  width: number;
}

/** The photo with a line that sweeps down it. */
export const SweepingPhoto = ({ source, width }: SweepingPhotoProps) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(0);
  useEffect(() => {
    const timing = {
      duration: SWEEP_DURATION_MS,
      easing: Easing.inOut(Easing.quad),
    };
    offset.set(
      withRepeat(
        withTiming(width / CARD_ASPECT_RATIO + TRAIL_HEIGHT, timing),
        -1,
      ),
    );
  }, [offset, width]);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  return (
    <View style={styles.frame}>
      <CardImage isCropped source={source} width={width} />
      {!isMotionReduced && (
        <Animated.View aria-hidden style={[styles.sweep, sweepStyle]}>
          <Svg width={width} height={TRAIL_HEIGHT}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset={0} stopColor={colors.accent} stopOpacity={0} />
                <Stop offset={1} stopColor={colors.accent} stopOpacity={0.55} />
              </LinearGradient>
            </Defs>
            <Rect
              width={width}
              height={TRAIL_HEIGHT}
              fill={`url(#${gradientId})`}
            />
          </Svg>
        </Animated.View>
      )}
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.md },
  sweep: {
    position: 'absolute',
    top: -TRAIL_HEIGHT - 3,
    borderBottomWidth: 3,
    borderBottomColor: colors.accent,
  },
}));
