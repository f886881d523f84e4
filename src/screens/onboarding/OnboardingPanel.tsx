import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Svg from 'react-native-svg';
import { Text } from '../../components';
import { spacing } from '../../theme';
import {
  ARTWORK_VIEW_BOX,
  ScanArtwork,
  ValueArtwork,
  VaultArtwork,
} from './artwork';

const ARTWORKS = {
  scan: ScanArtwork,
  value: ValueArtwork,
  vault: VaultArtwork,
};
const ARTWORK_HEIGHT_SHARE = 0.39;

export const TOPICS = ['scan', 'value', 'vault'] as const;

interface OnboardingPanelProps {
  topic: (typeof TOPICS)[number];
  isCurrent: boolean;
}

export const OnboardingPanel = ({ topic, isCurrent }: OnboardingPanelProps) => {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const Artwork = ARTWORKS[topic];
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      style={{ width }}
      contentContainerStyle={styles.panel}
    >
      <View aria-hidden>
        <Svg
          width={width}
          height={(height * ARTWORK_HEIGHT_SHARE) / Math.max(1, fontScale)}
          viewBox={ARTWORK_VIEW_BOX}
        >
          <Artwork />
        </Svg>
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {t(`onboarding.${topic}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`onboarding.${topic}.message`)}
        </Text>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl },
  // The minimum height keeps the artwork level across panels with texts of different lengths.
  texts: { minHeight: 130, gap: spacing.sm, paddingHorizontal: spacing.xxl },
});
