import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 180;

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet. Its children mount each time it opens, so their state starts fresh. */
export const Sheet = ({ isVisible, ...panelProps }: SheetProps) =>
  isVisible ? <SheetPanel {...panelProps} /> : null;

const SheetPanel = ({
  title,
  onClose,
  children,
}: Omit<SheetProps, 'isVisible'>) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => {
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [offset]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  return (
    <Overlay
      onClose={onClose}
      style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View style={[styles.panel, slideStyle]}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('common.actions.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
};

const useStyles = createStyles(({ colors }) => ({
  overlay: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.background,
    // In the dark scheme the scrim alone does not set the sheet apart.
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
