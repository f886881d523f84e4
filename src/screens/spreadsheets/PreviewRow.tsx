import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';

export const PreviewRow = ({ row }: { row: Schemas['PreviewRow'] }) => {
  const { t } = useTranslation();
  const { lineNumber, title, subtitle, quantity, rejection } = row;
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <Text
          variant={rejection ? 'body' : 'bodyStrong'}
          numberOfLines={rejection ? 1 : 2}
          style={styles.title}
        >
          {quantity > 1 ? `${title} ×${quantity}` : title}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {t('spreadsheets.preview.line', { line: lineNumber })}
        </Text>
      </View>
      <Text variant="caption" color={rejection ? 'negative' : 'textSecondary'}>
        {rejection
          ? t(`spreadsheets.reasons.${rejection.reason}`, {
              column: rejection.column,
              value: rejection.value,
            })
          : subtitle || t('common.unknownSet')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  title: { flex: 1 },
});
