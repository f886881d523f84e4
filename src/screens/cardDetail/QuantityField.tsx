import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, TextField, type TextFieldProps } from '../../components';
import { spacing } from '../../theme';

interface QuantityFieldProps extends Pick<
  TextFieldProps,
  'ref' | 'label' | 'error'
> {
  value: string;
  max: number;
  onChange(value: string): void;
}

export const QuantityField = ({
  max,
  onChange,
  ...fieldProps
}: QuantityFieldProps) => {
  const { t } = useTranslation();
  const quantity = parseInt(fieldProps.value, 10) || 0;
  return (
    <TextField
      {...fieldProps}
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={onChange}
      style={styles.input}
      leading={
        <IconButton
          icon="minus"
          color="accent"
          label={t('vault.form.decrease')}
          isDisabled={quantity <= 1}
          onPress={() => onChange(String(quantity - 1))}
          style={styles.step}
        />
      }
      trailing={
        <IconButton
          icon="plus"
          color="accent"
          label={t('vault.form.increase')}
          isDisabled={quantity >= max}
          onPress={() => onChange(String(quantity + 1))}
          style={styles.step}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  input: { textAlign: 'center' },
  step: { marginHorizontal: -spacing.sm },
});
