import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  CardImage,
  EmptyState,
  Header,
  Icon,
  Screen,
  type IconName,
} from '../../components';
import { useScanImage } from '../../stores/scans/hooks';
import type { ScanEntry } from '../../stores/scans/scanEntry';
import {
  createStyles,
  radius,
  spacing,
  tones,
  useTheme,
  type Tone,
} from '../../theme';

const BADGE_SIZE = 52;

interface PhotoNoticeProps {
  entry: ScanEntry;
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** The actions. */
  children: ReactNode;
}

/** A whole screen that shows a scan's photo and says why it has no result. */
export const PhotoNotice = ({
  entry,
  icon,
  tone,
  ...emptyStateProps
}: PhotoNoticeProps) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const { foreground, background } = tones[tone];
  const artwork = (
    <View style={styles.artwork}>
      <CardImage
        isCropped
        source={useScanImage(entry)}
        width={(height * 0.22) / fontScale}
      />
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={26} color={foreground} />
      </View>
    </View>
  );
  return (
    <Screen header={<Header />}>
      <EmptyState artwork={artwork} {...emptyStateProps} />
    </Screen>
  );
};

const useStyles = createStyles(({ colors }) => ({
  artwork: { alignItems: 'center', marginBottom: -spacing.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -BADGE_SIZE / 2,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.background,
  },
}));
