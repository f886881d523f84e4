import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, radius, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  isSelected?: boolean;
}

export const FilterChip = ({
  label,
  onPress,
  icon,
  isSelected = false,
}: FilterChipProps) => {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

interface FilterChipRowProps {
  /** Shows every chip on several lines, instead of scrolling sideways from edge to edge. */
  isWrapped?: boolean;
  children: ReactNode;
}

export const FilterChipRow = ({
  isWrapped = false,
  children,
}: FilterChipRowProps) => {
  const styles = useStyles();
  if (isWrapped) {
    return <View style={styles.wrappedRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
};

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  wrappedRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
