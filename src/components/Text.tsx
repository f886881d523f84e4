import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  MAX_FONT_SCALE,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, so that figures line up in a list. */
  isTabular?: boolean;
  maxFontSizeMultiplier?: number;
}

// Text that is already large stops growing here, or one word would exceed the screen's width.
const MAX_SCALED_FONT_SIZE = 48;

export const Text = ({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: TextProps) => {
  const { colors } = useTheme();
  const font = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        maxFontSizeMultiplier,
        MAX_SCALED_FONT_SIZE / font.fontSize,
      )}
      style={[
        font,
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
