import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radius, shadows, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** `overlay` stays legible on top of the camera's picture. */
  variant?: 'inset' | 'overlay';
  style?: StyleProp<ViewStyle>;
}

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
  variant = 'inset',
  style,
}: SegmentedControlProps<Value>) => {
  const styles = useStyles();
  const isOverlay = variant === 'overlay';
  const selectedColor = isOverlay ? 'background' : 'text';
  const unselectedColor = isOverlay ? 'text' : 'textSecondary';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOverlay && styles.overlayTrack, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && (isOverlay ? styles.overlayThumb : styles.thumb),
              ]}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? selectedColor : unselectedColor}
                align="center"
                maxFontSizeMultiplier={isOverlay ? 1.2 : 1.6}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.background,
  },
  overlayTrack: { borderRadius: radius.full, backgroundColor: colors.overlay },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  thumb: {
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.surface,
  },
  overlayThumb: { borderRadius: radius.full, backgroundColor: colors.text },
}));
