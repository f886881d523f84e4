import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button, GlowScreen } from '../../components';
import { useStores } from '../../stores/hooks';
import { createStyles, radius, spacing } from '../../theme';
import { OnboardingPanel, TOPICS } from './OnboardingPanel';

export const OnboardingScreen = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { platform, settings } = useStores();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [panelIndex, setPanelIndex] = useState(0);
  const isLastPanel = panelIndex === TOPICS.length - 1;

  const completeOnboarding = () =>
    settings.getState().updateSettings({ hasCompletedOnboarding: true });
  const requestCamera = () =>
    platform.permissions.requestCamera().finally(completeOnboarding);
  const showNextPanel = () =>
    pagerRef.current?.scrollTo({
      x: (panelIndex + 1) * width,
      animated: !isMotionReduced,
    });

  return (
    <GlowScreen>
      <Button
        variant="text"
        label={t('onboarding.skip')}
        onPress={completeOnboarding}
        style={styles.skip}
      />
      <ScrollView
        ref={pagerRef}
        testID="onboarding-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPanelIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {TOPICS.map((topic, index) => (
          <OnboardingPanel
            key={topic}
            topic={topic}
            isCurrent={index === panelIndex}
          />
        ))}
      </ScrollView>
      <View
        accessible
        role="img"
        aria-label={t('onboarding.progress', {
          current: panelIndex + 1,
          total: TOPICS.length,
        })}
        style={styles.dots}
      >
        {TOPICS.map((topic, index) => (
          <View
            key={topic}
            style={[styles.dot, index === panelIndex && styles.currentDot]}
          />
        ))}
      </View>
      <Button
        label={t(isLastPanel ? 'onboarding.start' : 'onboarding.continue')}
        onPress={isLastPanel ? requestCamera : showNextPanel}
        style={styles.next}
      />
    </GlowScreen>
  );
};

const useStyles = createStyles(({ colors }) => ({
  skip: { alignSelf: 'flex-end', margin: spacing.xs, marginRight: spacing.sm },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xl,
    paddingTop: spacing.sm,
  },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radius.full,
    backgroundColor: colors.textSecondary,
    opacity: 0.45,
  },
  currentDot: { width: 22, backgroundColor: colors.accent, opacity: 1 },
  next: { marginHorizontal: spacing.lg },
}));
