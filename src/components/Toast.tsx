import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import {
  createStyles,
  radius,
  shadows,
  sizes,
  spacing,
  ThemeProvider,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  success: { icon: 'check-circle', color: 'positive' },
  error: { icon: 'alert-circle', color: 'negative' },
  info: { icon: 'information', color: 'accent' },
} as const;

type ToastKind = keyof typeof KINDS;

export const showToast = (
  message: string,
  kind: ToastKind = 'success',
): void => {
  Toast.show({
    type: kind,
    text1: message,
    visibilityTime: kind === 'success' ? 2500 : 4500,
  });
  AccessibilityInfo.announceForAccessibility(message);
};

const ToastMessage = ({
  kind,
  message,
}: {
  kind: ToastKind;
  message?: string;
}) => {
  const styles = useStyles();
  return (
    <View testID="toast" style={styles.toast}>
      <Icon name={KINDS[kind].icon} color={KINDS[kind].color} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
    </View>
  );
};

const config: ToastConfig = {
  success: ({ text1 }) => <ToastMessage kind="success" message={text1} />,
  error: ({ text1 }) => <ToastMessage kind="error" message={text1} />,
  info: ({ text1 }) => <ToastMessage kind="info" message={text1} />,
};

/** Always dark, since a light toast would merge with the white surfaces under it. */
export const ToastHost = () => (
  <ThemeProvider scheme="dark">
    <Toast
      config={config}
      topOffset={useSafeAreaInsets().top + sizes.control}
    />
  </ThemeProvider>
);

const useStyles = createStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.control,
    marginHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.border,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1 },
}));
