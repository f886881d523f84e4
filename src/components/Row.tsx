import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value?: string;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
}

export const Row = ({
  label,
  description,
  icon,
  value,
  trailing,
  onPress,
  isDestructive = false,
}: RowProps) => {
  const content = (
    <>
      {icon && (
        <Icon
          name={icon}
          color={isDestructive ? 'negative' : 'textSecondary'}
        />
      )}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text color={isDestructive ? 'negative' : 'text'}>{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text
            variant={onPress ? 'body' : 'bodyStrong'}
            color={onPress ? 'textSecondary' : 'text'}
            style={styles.value}
          >
            {value}
          </Text>
        )}
      </View>
      {trailing ??
        (onPress && (
          <Icon name="chevron-right" size={20} color="textSecondary" />
        ))}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // The value wraps under the label when the two do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  labels: { flexShrink: 1, paddingVertical: spacing.xs },
  value: { flexShrink: 1 },
});
