import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { createStyles, palettes, spacing } from '../theme';
import { ScreenStatusBar } from './ScreenStatusBar';

const GLOW_COLOR = palettes.light.accent;

/** A dark screen lit from above, for Onboarding and the Paywall. */
export const GlowScreen = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: Math.max(insets.bottom, spacing.lg),
        },
      ]}
    >
      <ScreenStatusBar />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 200"
          preserveAspectRatio="none"
        >
          <Defs>
            <RadialGradient
              id={gradientId}
              cx={50}
              cy={14}
              r={120}
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset="0" stopColor={GLOW_COLOR} stopOpacity={0.42} />
              <Stop offset="1" stopColor={GLOW_COLOR} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={100} height={200} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
