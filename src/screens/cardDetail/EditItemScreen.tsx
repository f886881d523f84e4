import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DiscardGuard,
  FormTextField,
  Header,
  Screen,
  Text,
} from '../../components';
import { useFormatters } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { MAX_QUANTITY } from '../../portfolio/itemRules';
import { createUpdate } from '../../services/sync/changes';
import type { LocalItem } from '../../services/sync/outbox';
import { useSettings } from '../../stores/hooks';
import { useItem } from '../../stores/portfolioHooks';
import { useCommitChanges } from '../../stores/useCommitChanges';
import { GradingFields } from './GradingFields';
import {
  createItemSchema,
  getFieldCurrencies,
  toChangedFields,
  toFormInput,
  type ItemFormInput,
} from './itemForm';
import { MissingItem } from './MissingItem';
import { OrganizationFields } from './OrganizationFields';
import { QuantityField } from './QuantityField';

export const EditItemScreen = ({ route }: RootScreenProps<'EditItem'>) => {
  const item = useItem(route.params.itemId);
  return item ? <ItemEditor item={item} /> : <MissingItem />;
};

const ItemEditor = ({ item }: { item: LocalItem }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDecimalInput } = useFormatters();
  const commitChanges = useCommitChanges();
  const defaultCurrency = useSettings(settings => settings.currency);
  // Fixed at the first render, like the default values: a sync must not disturb what is typed.
  const [currencies] = useState(getFieldCurrencies(item, defaultCurrency));
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createItemSchema(t)),
    defaultValues: toFormInput(item, formatDecimalInput),
  });
  const { dirtyFields, isDirty, isSubmitting } = formState;

  const save = handleSubmit(async output => {
    const editedNames = Object.keys(dirtyFields) as (keyof ItemFormInput)[];
    const fields = toChangedFields(output, editedNames, currencies);
    setIsSaved(
      !isDirty || (await commitChanges([createUpdate(item.id, fields)])),
    );
  });

  // An effect, so that the discard guard is already off.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const getAmountProps = (name: keyof typeof currencies) =>
    ({
      control,
      name,
      inputMode: 'decimal',
      trailing: <Text color="textSecondary">{currencies[name]}</Text>,
    }) as const;

  return (
    <Screen
      header={<Header title={item.card.player} />}
      footer={
        <Button
          label={t('common.actions.save')}
          isLoading={isSubmitting}
          onPress={save}
        />
      }
    >
      <Controller
        control={control}
        name="quantity"
        render={({ field, fieldState }) => (
          <QuantityField
            ref={field.ref}
            label={t('vault.fields.quantity')}
            max={MAX_QUANTITY}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        {...getAmountProps('purchasePrice')}
        label={t('vault.form.purchasePrice')}
      />
      <GradingFields control={control} />
      {(item.valuation === null || item.ownValue !== null) && (
        <FormTextField
          {...getAmountProps('ownValue')}
          label={t('vault.form.ownValue')}
          hint={t('vault.form.ownValueHint')}
        />
      )}
      <OrganizationFields control={control} />
      <FormTextField
        control={control}
        name="notes"
        label={t('vault.fields.notes')}
        multiline
      />
      <DiscardGuard isActive={isDirty && !isSaved} />
    </Screen>
  );
};
