import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export const SearchField = (props: SearchFieldProps) => {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="magnify" color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color="textSecondary"
            label={t('common.actions.clear')}
            onPress={() => props.onChangeText('')}
            style={styles.clear}
          />
        )
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  clear: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
