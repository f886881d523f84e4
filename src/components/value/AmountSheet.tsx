import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormatters } from '../../i18n';
import type { Currency, Money } from '../../services/api/types';
import { Button } from '../Button';
import { createAmountSchema } from '../form/amountSchema';
import { FormTextField } from '../form/FormTextField';
import { SaveErrorBanner } from '../form/SaveErrorBanner';
import { Sheet, type SheetProps } from '../Sheet';
import { Text } from '../Text';

interface AmountFormProps {
  label: string;
  hint: string;
  amount: number | null;
  currency: Currency;
  /** Receives null when the field was left empty. If it rejects, the sheet stays open with the error. */
  onSave(value: Money | null): Promise<void> | void;
  onClose(): void;
}

/** Asks for one amount of money. */
export const AmountSheet = ({
  isVisible,
  title,
  ...formProps
}: AmountFormProps & Omit<SheetProps, 'children'>) => (
  <Sheet isVisible={isVisible} title={title} onClose={formProps.onClose}>
    <AmountForm {...formProps} />
  </Sheet>
);

const AmountForm = ({
  label,
  hint,
  amount,
  currency,
  onSave,
  onClose,
}: AmountFormProps) => {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatters();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ amount: createAmountSchema(t) })),
    defaultValues: {
      amount: amount === null ? '' : formatDecimalInput(amount),
    },
  });
  const { mutate, error, isPending } = useMutation({
    mutationFn: async (value: Money | null) => onSave(value),
  });
  const submit = handleSubmit(values =>
    mutate(
      values.amount === null ? null : { amount: values.amount, currency },
      { onSuccess: onClose },
    ),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={label}
        hint={hint}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        trailing={<Text color="textSecondary">{currency}</Text>}
        onSubmitEditing={() => submit()}
      />
      <SaveErrorBanner error={error} />
      <Button
        label={t('common.actions.save')}
        isLoading={isPending}
        onPress={submit}
      />
    </>
  );
};
