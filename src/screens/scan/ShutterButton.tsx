import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { STABLE_DURATION_MS } from '../../capture/autoCapture';
import { Touchable } from '../../components';
import { createStyles, radius, useTheme } from '../../theme';

const SIZE = 76;
const STROKE_WIDTH = 4;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const DISC_SIZE = SIZE - 4 * STROKE_WIDTH;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ShutterButtonProps {
  /** While true, the ring fills over the time that auto capture waits. */
  isSteadying: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export const ShutterButton = ({
  isSteadying,
  isDisabled,
  onPress,
}: ShutterButtonProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      isSteadying
        ? withTiming(1, { duration: STABLE_DURATION_MS, easing: Easing.linear })
        : 0,
    );
  }, [isSteadying, progress]);
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));
  const circle = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: RADIUS,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <Touchable
      aria-label={t('scan.capture')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...circle} stroke={colors.text} strokeOpacity={0.45} />
        <AnimatedCircle
          {...circle}
          stroke={colors.positive}
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={ringProps}
        />
      </Svg>
      <View style={styles.disc} />
    </Touchable>
  );
};

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
}));
