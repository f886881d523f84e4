import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  FormTextField,
  SaveErrorBanner,
  Sheet,
  Text,
  TextField,
} from '../../components';
import { useFormatters } from '../../i18n';
import { toIsoDate } from '../../portfolio/dates';
import { createSale } from '../../services/sync/changes';
import type { LocalChange, LocalItem } from '../../services/sync/outbox';
import { useSettings } from '../../stores/hooks';
import { useCommitChangesOrThrow } from '../../stores/useCommitChanges';
import { spacing } from '../../theme';
import { QuantityField } from './QuantityField';
import { createSaleSchema, toDateParts } from './saleForm';

const DATE_PARTS = ['day', 'month', 'year'] as const;

interface SaleSheetProps {
  item: LocalItem;
  onClose(): void;
}

export const SaleSheet = ({ item, onClose }: SaleSheetProps) => {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatters();
  const commitChangesOrThrow = useCommitChangesOrThrow();
  const currency = useSettings(
    settings => item.sale?.currency ?? settings.currency,
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createSaleSchema(t, item.quantity)),
    defaultValues: {
      amount: item.sale ? formatDecimalInput(item.sale.amount) : '',
      quantity: String(item.sale ? item.quantity : 1),
      date: toDateParts(item.sale?.date ?? toIsoDate(Date.now())),
    },
  });

  const { mutate, error, isPending } = useMutation({
    mutationFn: (changes: LocalChange[]) =>
      commitChangesOrThrow(changes, t('vault.sale.done')),
    onSuccess: onClose,
  });
  const save = handleSubmit(({ amount, quantity, date }) =>
    mutate(createSale(item, { amount, currency, date }, quantity)),
  );

  return (
    <Sheet
      isVisible
      title={t(item.sale ? 'vault.sale.edit' : 'vault.sale.title')}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="amount"
        label={t('vault.sale.price')}
        inputMode="decimal"
        autoFocus
        trailing={<Text color="textSecondary">{currency}</Text>}
      />
      {item.quantity > 1 && !item.sale && (
        <Controller
          control={control}
          name="quantity"
          render={({ field, fieldState }) => (
            <QuantityField
              label={t('vault.sale.quantity')}
              max={item.quantity}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <View
            role="group"
            aria-label={t('vault.sale.date')}
            style={styles.date}
          >
            <View style={styles.dateParts}>
              {DATE_PARTS.map(part => (
                <TextField
                  key={part}
                  label={t(`vault.sale.${part}`)}
                  inputMode="numeric"
                  selectTextOnFocus
                  value={field.value[part]}
                  onChangeText={text =>
                    field.onChange({ ...field.value, [part]: text })
                  }
                  containerStyle={styles.datePart}
                />
              ))}
            </View>
            {fieldState.error && (
              <Text role="alert" variant="caption" color="negative">
                {fieldState.error.message}
              </Text>
            )}
          </View>
        )}
      />
      <SaveErrorBanner error={error} />
      <Button
        label={t('common.actions.save')}
        isLoading={isPending}
        onPress={save}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  date: { gap: spacing.xs },
  dateParts: { flexDirection: 'row', gap: spacing.sm },
  datePart: { flex: 1 },
});
