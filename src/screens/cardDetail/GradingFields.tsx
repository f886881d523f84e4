import { Controller, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  FormTextField,
  SegmentedControl,
  Surface,
  Text,
} from '../../components';
import { spacing } from '../../theme';
import { GRADERS, type ItemFormInput, type ItemFormOutput } from './itemForm';

const CONDITIONS = ['raw', 'graded'] as const;

export const GradingFields = ({
  control,
}: {
  control: Control<ItemFormInput, unknown, ItemFormOutput>;
}) => {
  const { t } = useTranslation();
  const condition = useWatch({ control, name: 'grading.condition' });
  return (
    <Surface style={styles.fields}>
      <Text
        aria-hidden
        variant="captionStrong"
        color="textSecondary"
        style={styles.label}
      >
        {t('vault.fields.condition')}
      </Text>
      <Controller
        control={control}
        name="grading.condition"
        render={({ field }) => (
          <SegmentedControl
            label={t('vault.fields.condition')}
            options={CONDITIONS.map(value => ({
              value,
              label: t(`vault.conditions.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {condition === 'graded' && (
        <>
          <Controller
            control={control}
            name="grading.grader"
            render={({ field }) => (
              <SegmentedControl
                label={t('vault.fields.grader')}
                options={GRADERS.map(value => ({
                  value,
                  label: t(`common.graders.${value}`),
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            control={control}
            name="grading.grade"
            label={t('vault.fields.grade')}
            placeholder={t('vault.form.gradePlaceholder')}
            inputMode="decimal"
            selectTextOnFocus
          />
          <FormTextField
            control={control}
            name="certNumber"
            label={t('vault.fields.certNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
    </Surface>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  label: { marginBottom: -spacing.sm },
});
