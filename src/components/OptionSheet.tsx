import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect(value: Value): void;
}

export const OptionList = <Value extends string | number | null>({
  options,
  value,
  onSelect,
}: OptionListProps<Value>) => (
  <RowGroup>
    {options.map(option => (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={option.value === value}
        onPress={() => onSelect(option.value)}
        style={styles.option}
      >
        {option.icon && <Icon name={option.icon} color="textSecondary" />}
        <View style={styles.texts}>
          <Text variant={option.value === value ? 'bodyStrong' : 'body'}>
            {option.label}
          </Text>
          {option.description !== undefined && (
            <Text variant="caption" color="textSecondary">
              {option.description}
            </Text>
          )}
        </View>
        {option.value === value && <Icon name="check" color="accent" />}
      </Touchable>
    ))}
  </RowGroup>
);

/** A picker that closes once an option is chosen. */
export const OptionSheet = <Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionListProps<Value> & Omit<SheetProps, 'children'>) => (
  <Sheet {...sheetProps}>
    <OptionList
      options={options}
      value={value}
      onSelect={selectedValue => {
        sheetProps.onClose();
        onSelect(selectedValue);
      }}
    />
  </Sheet>
);

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
