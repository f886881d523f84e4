import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  createStyles,
  fonts,
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Text } from '../Text';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves the label to screen readers, for a field that its placeholder explains. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export const TextField = ({
  label,
  isLabelHidden = false,
  error,
  hint,
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          inputProps.readOnly
            ? styles.readOnlyBox
            : isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // iOS scrolls a multiline field above the keyboard only if it does not scroll itself.
          scrollEnabled={inputProps.multiline ? false : undefined}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputProps.readOnly && styles.readOnlyInput,
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="negative">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  readOnlyBox: { backgroundColor: colors.background },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  readOnlyInput: { color: colors.textSecondary },
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
