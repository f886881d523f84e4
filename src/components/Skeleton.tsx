import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles, radius, spacing } from '../theme';
import { RowGroup } from './RowGroup';

const PULSE_DURATION_MS = 700;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export const Skeleton = ({ width = '100%', height = 14 }: SkeletonProps) => {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.block, { width, height }, pulseStyle]} />
  );
};

export const CardListSkeleton = ({ rowCount = 5 }: { rowCount?: number }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={46} height={64} />
            <View style={styles.lines}>
              <Skeleton width="60%" />
              <Skeleton width="85%" height={12} />
            </View>
            <Skeleton width={52} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  block: { borderRadius: radius.sm, backgroundColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
