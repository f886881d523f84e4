import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, tones, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  /** Limits the text's growth where the banner cannot scroll away. */
  maxFontSizeMultiplier?: number;
  onPress?(): void;
}

export const Banner = ({
  icon,
  message,
  title,
  tone = 'highlight',
  maxFontSizeMultiplier,
  onPress,
}: BannerProps) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const hasTitle = title !== undefined;
  const style = [
    styles.banner,
    hasTitle && styles.large,
    { backgroundColor: colors[background] },
  ];
  const content = (
    <>
      <Icon name={icon} size={hasTitle ? 26 : 20} color={foreground} />
      <View style={styles.texts}>
        {hasTitle && (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        )}
        <Text
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          variant={hasTitle ? 'caption' : 'captionStrong'}
          color={hasTitle ? 'textSecondary' : foreground}
        >
          {message}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" size={20} color={foreground} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="status" style={style}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  large: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
