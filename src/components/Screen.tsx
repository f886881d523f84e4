import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing, useTheme } from '../theme';
import { ScreenStatusBar } from './ScreenStatusBar';
import { IsScrolledContext, useScrollState } from './scrollState';
import { useBottomInset } from './useBottomInset';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` scroll themselves; they then get no margins, gaps or bottom inset. */
  isScrollable?: boolean;
  isRefreshing?: boolean;
  onRefresh?(): void;
  children: ReactNode;
}

export const Screen = ({
  header,
  footer,
  isScrollable = true,
  isRefreshing = false,
  onRefresh,
  children,
}: ScreenProps) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { isScrolled, scrollProps } = useScrollState();
  const contentInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScreenStatusBar />
      <IsScrolledContext value={isScrolled}>{header}</IsScrolledContext>
      {isScrollable ? (
        <ScrollView
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: contentInset + spacing.lg },
          ]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={colors.textSecondary}
              />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(bottomInset, spacing.md) },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
