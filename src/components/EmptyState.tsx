import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';
import { CardFanArtwork } from './CardFanArtwork';
import type { IconName } from './Icon';
import { Text } from './Text';

const MAX_ARTWORK_WIDTH = 250;

interface EmptyStateProps {
  icon?: IconName;
  title: string;
  message?: string;
  /** Replaces the fanned cards. */
  artwork?: ReactNode;
  /** The actions. */
  children?: ReactNode;
}

export const EmptyState = ({
  icon = 'line-scan',
  title,
  message,
  artwork,
  children,
}: EmptyStateProps) => {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {artwork ?? (
        <CardFanArtwork
          icon={icon}
          width={Math.min(MAX_ARTWORK_WIDTH, height * 0.26)}
        />
      )}
      <View style={styles.column}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {children ? <View style={styles.column}>{children}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  column: { width: '100%', maxWidth: 310, gap: spacing.sm },
});
