import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormatters } from '../../i18n';
import type { Currency, Money } from '../../services/api/types';
import { Button } from '../Button';
import { createAmountSchema } from '../form/amountSchema';
import { FormTextField } from '../form/FormTextField';
import { Sheet, type SheetProps } from '../Sheet';
import { Text } from '../Text';

interface AmountFormProps {
  label: string;
  hint: string;
  amount: number | null;
  currency: Currency;
  /** Receives null when the field was left empty. */
  onSave(value: Money | null): void;
}

/** Asks for one amount of money. */
export const AmountSheet = ({
  isVisible,
  title,
  onClose,
  onSave,
  ...formProps
}: AmountFormProps & Omit<SheetProps, 'children'>) => (
  <Sheet isVisible={isVisible} title={title} onClose={onClose}>
    <AmountForm
      {...formProps}
      onSave={value => {
        onSave(value);
        onClose();
      }}
    />
  </Sheet>
);

const AmountForm = ({
  label,
  hint,
  amount,
  currency,
  onSave,
}: AmountFormProps) => {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatters();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ amount: createAmountSchema(t) })),
    defaultValues: {
      amount: amount === null ? '' : formatDecimalInput(amount),
    },
  });
  const submit = handleSubmit(values =>
    onSave(values.amount === null ? null : { amount: values.amount, currency }),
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
      <Button label={t('common.actions.save')} onPress={submit} />
    </>
  );
};
