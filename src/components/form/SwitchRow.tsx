import { Switch } from 'react-native';
import { ARTWORK_FOREGROUND, useTheme } from '../../theme';
import { Row } from '../Row';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export const SwitchRow = ({
  label,
  description,
  value,
  onChange,
}: SwitchRowProps) => {
  const { colors } = useTheme();
  return (
    <Row
      label={label}
      description={description}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.textSecondary, true: colors.accent }}
          thumbColor={ARTWORK_FOREGROUND}
        />
      }
    />
  );
};
