import { Icon } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export const CheckboxRow = ({
  label,
  isChecked,
  onChange,
}: CheckboxRowProps) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
  >
    <Row
      label={label}
      trailing={
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={isChecked ? 'accent' : 'textSecondary'}
        />
      }
    />
  </Touchable>
);
