import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, useHasLargeText, type Tone } from '../theme';
import { CardFanArtwork } from './CardFanArtwork';
import type { IconName } from './Icon';
import { Text } from './Text';

const MAX_ARTWORK_WIDTH = 250;

interface EmptyStateProps {
  icon?: IconName;
  /** Colours the artwork of a failure, a pause or a success. */
  tone?: Tone;
  title: string;
  message?: string;
  /** Replaces the fanned cards. */
  artwork?: ReactNode;
  /** The actions. */
  children?: ReactNode;
}

export const EmptyState = ({
  icon = 'line-scan',
  tone = 'accent',
  title,
  message,
  artwork,
  children,
}: EmptyStateProps) => {
  const { height, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const columnStyle = [styles.column, !hasLargeText && styles.narrow];
  return (
    <View style={styles.container}>
      {artwork ?? (
        <CardFanArtwork
          icon={icon}
          tone={tone}
          width={Math.min(MAX_ARTWORK_WIDTH, (height * 0.26) / fontScale)}
        />
      )}
      <View style={columnStyle}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {children ? <View style={columnStyle}>{children}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  column: { width: '100%', gap: spacing.sm },
  narrow: { maxWidth: 310 },
});
