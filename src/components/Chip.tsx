import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Chip = ({ label, tone = 'accent', icon }: ChipProps) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="smallStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

export const ChipRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1, fontSize: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
