import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../components';
import { createStyles, radius, spacing, useTheme } from '../../theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One invisible field lies over the six boxes, so that paste and autofill work as in any field. */
export const CodeInput = ({ code, isInvalid, onChange }: CodeInputProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.current,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('account.code.label')}
        value={code}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={scheme}
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  current: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
