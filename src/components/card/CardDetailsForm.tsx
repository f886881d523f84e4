import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useResolveCard } from '../../queries/catalog';
import type { CardRef } from '../../services/api/types';
import { spacing, useHasLargeText } from '../../theme';
import { Button } from '../Button';
import { FilterChipRow } from '../FilterChip';
import { DiscardGuard } from '../form/DiscardGuard';
import { FormTextField } from '../form/FormTextField';
import { SaveErrorBanner } from '../form/SaveErrorBanner';
import { CheckboxRow } from '../form/CheckboxRow';
import { Header } from '../Header';
import { RowGroup } from '../RowGroup';
import { Screen } from '../Screen';
import { Text } from '../Text';
import {
  createCardDetailsSchema,
  MAX_CARD_NUMBER_LENGTH,
  MAX_NAME_LENGTH,
  toCardDetailsFields,
} from './cardDetailsSchema';
import { SportFilterChips } from './SportFilterChips';

const FLAGS = [
  'rookie',
  'autograph',
  'memorabilia',
  'insert',
  'shortPrint',
] as const;

interface CardDetailsFormProps {
  title: string;
  card: Partial<CardRef>;
  /** Receives the catalog's card for the details, or the user's own unlisted one. */
  onResolved(card: CardRef): void;
}

/** A whole screen that edits every field of a card. */
export const CardDetailsForm = ({
  title,
  card,
  onResolved,
}: CardDetailsFormProps) => {
  const { t } = useTranslation();
  const {
    mutate: resolveCard,
    data: resolvedCard,
    error,
    isPending,
  } = useResolveCard(card.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCardDetailsSchema(t)),
    defaultValues: toCardDetailsFields(card),
  });
  const submit = handleSubmit(details =>
    resolveCard({
      ...details,
      season: details.year === card.year ? (card.season ?? null) : null,
    }),
  );

  // An effect, so that the discard guard is already off when `onResolved` navigates.
  const reportCard = useEffectEvent(onResolved);
  useEffect(() => {
    if (resolvedCard) {
      reportCard(resolvedCard);
    }
  }, [resolvedCard]);

  const hasLargeText = useHasLargeText();
  const columnsStyle = [styles.fields, !hasLargeText && styles.columns];
  const columnStyle = !hasLargeText && styles.column;
  const nameField = {
    control,
    maxLength: MAX_NAME_LENGTH,
    autoCapitalize: 'words',
    autoCorrect: false,
  } as const;
  const numberField = {
    control,
    inputMode: 'numeric',
    containerStyle: columnStyle,
  } as const;

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <>
          <SaveErrorBanner error={error} />
          <Button
            label={t('result.details.submit')}
            isLoading={isPending}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        {...nameField}
        name="player"
        label={t('result.details.player')}
      />
      <FormTextField
        {...nameField}
        name="team"
        label={t('result.details.team')}
      />
      <Controller
        control={control}
        name="sport"
        render={({ field }) => (
          <View role="group" aria-label={t('result.details.sport')}>
            <Text aria-hidden variant="captionStrong" color="textSecondary">
              {t('result.details.sport')}
            </Text>
            <FilterChipRow isWrapped>
              <SportFilterChips value={field.value} onChange={field.onChange} />
            </FilterChipRow>
          </View>
        )}
      />
      <View style={columnsStyle}>
        <FormTextField
          {...numberField}
          name="year"
          maxLength={4}
          label={t('result.details.year')}
        />
        <FormTextField
          {...nameField}
          name="cardNumber"
          label={t('result.details.cardNumber')}
          maxLength={MAX_CARD_NUMBER_LENGTH}
          autoCapitalize="characters"
          containerStyle={columnStyle}
        />
      </View>
      <FormTextField
        {...nameField}
        name="set"
        label={t('result.details.set')}
      />
      <FormTextField
        {...nameField}
        name="subset"
        label={t('result.details.subset')}
      />
      <FormTextField
        {...nameField}
        name="manufacturer"
        label={t('result.details.manufacturer')}
      />
      <FormTextField
        {...nameField}
        name="parallel"
        label={t('common.attributes.parallel')}
        hint={t('result.details.parallelHint')}
      />
      <View style={columnsStyle}>
        <FormTextField
          {...numberField}
          name="serialNumber"
          label={t('common.attributes.serial')}
        />
        <FormTextField
          {...numberField}
          name="serialTotal"
          label={t('result.details.serialTotal')}
        />
      </View>
      <RowGroup title={t('result.details.attributes')}>
        {FLAGS.map(flag => (
          <Controller
            key={flag}
            control={control}
            name={flag}
            render={({ field }) => (
              <CheckboxRow
                label={t(`result.details.flags.${flag}`)}
                isChecked={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </RowGroup>
      <DiscardGuard isActive={formState.isDirty && !resolvedCard} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
