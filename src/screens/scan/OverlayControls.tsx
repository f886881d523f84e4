import { View } from 'react-native';
import {
  Icon,
  IconButton,
  Text,
  Touchable,
  type IconName,
} from '../../components';
import {
  createStyles,
  radius,
  sizes,
  spacing,
  type ColorName,
} from '../../theme';

// The controls share the screen with the card frame, which must keep a usable size.
export const MAX_OVERLAY_FONT_SCALE = 1.3;

interface PillProps {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  isAccent?: boolean;
  onPress?(): void;
}

/** A label that stays legible on top of the camera's picture. */
export const Pill = ({
  label,
  icon,
  iconColor,
  isAccent = false,
  onPress,
}: PillProps) => {
  const styles = useStyles();
  const color = isAccent ? 'onAccent' : 'text';
  const pill = (
    <View
      role={onPress ? undefined : 'status'}
      aria-live={onPress ? undefined : 'polite'}
      style={[styles.pill, isAccent && styles.accent]}
    >
      {icon && <Icon name={icon} size={16} color={iconColor ?? color} />}
      <Text
        variant="captionStrong"
        color={color}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  ) : (
    pill
  );
};

interface OverlayButtonProps {
  icon: IconName;
  label: string;
  isOn?: boolean;
  onPress(): void;
}

export const OverlayButton = ({
  isOn = false,
  ...buttonProps
}: OverlayButtonProps) => {
  const styles = useStyles();
  return (
    <IconButton
      {...buttonProps}
      size={22}
      color={isOn ? 'background' : 'text'}
      style={isOn ? styles.buttonOn : styles.button}
    />
  );
};

const useStyles = createStyles(({ colors }) => ({
  target: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    flexShrink: 1,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.xl,
    backgroundColor: colors.overlay,
  },
  accent: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  button: { backgroundColor: colors.overlay },
  buttonOn: { backgroundColor: colors.text },
}));
