import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text, Touchable } from '../../components';
import { useBatchEntries } from '../../stores/scans/hooks';
import { createStyles, radius, spacing } from '../../theme';
import { MAX_OVERLAY_FONT_SCALE } from '../scan/OverlayControls';
import { BatchTile } from './BatchTile';

// The review list has the rest.
const MAX_TILE_COUNT = 12;

/** The latest scans of the batch, newest first, beside the button that opens the review. */
export const BatchStrip = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const entries = useBatchEntries();
  if (entries.length === 0) {
    return null;
  }
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        {entries
          .slice(-MAX_TILE_COUNT)
          .reverse()
          .map(entry => (
            <BatchTile key={entry.id} entry={entry} />
          ))}
      </ScrollView>
      <Touchable
        aria-label={t('batch.reviewCount', { count: entries.length })}
        onPress={() => navigation.navigate('BatchReview')}
        style={styles.review}
      >
        <Text variant="heading" color="onAccent" maxFontSizeMultiplier={1}>
          {entries.length}
        </Text>
        <Text
          variant="smallStrong"
          color="onAccent"
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        >
          {t('batch.reviewAction')}
        </Text>
      </Touchable>
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: spacing.sm },
  scroller: { borderRadius: radius.lg },
  tiles: { gap: spacing.sm },
  review: {
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.accent,
  },
}));
