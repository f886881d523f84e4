import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, sizes, spacing, useHasLargeText, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentSubtle' },
  destructive: { foreground: 'negative', background: 'negativeSubtle' },
  text: { foreground: 'accent', background: null },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** Left out with large text, which needs the width. */
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) => {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon &&
        !hasLargeText && <Icon name={icon} size={20} color={foreground} />
      )}
      <Text
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.lg,
  },
  filled: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
