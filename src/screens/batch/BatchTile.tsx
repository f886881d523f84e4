import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardImage, Skeleton, Text, Touchable } from '../../components';
import { useFormatters } from '../../i18n';
import { getHeadlineValue } from '../../pricing/headline';
import { usePriceQuote } from '../../queries/prices';
import type { CardRef } from '../../services/api/types';
import { useScanImage } from '../../stores/scans/hooks';
import {
  getConfirmedCard,
  isWaiting,
  type ScanEntry,
} from '../../stores/scans/scanEntry';
import { createStyles, radius, spacing } from '../../theme';
import { MAX_OVERLAY_FONT_SCALE } from '../scan/OverlayControls';
import { useDescribeScan } from '../scans/useDescribeScan';

const LINE = {
  variant: 'captionStrong',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_OVERLAY_FONT_SCALE,
} as const;

export const BatchTile = ({ entry }: { entry: ScanEntry }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { title, status } = useDescribeScan(entry);
  const card = getConfirmedCard(entry);
  return (
    <Touchable
      onPress={() => navigation.navigate('Result', { scanId: entry.id })}
      style={styles.tile}
    >
      <CardImage source={useScanImage(entry)} width={32} />
      <View style={styles.texts}>
        <Text {...LINE}>{title}</Text>
        {card ? (
          <TileValue card={card} entry={entry} />
        ) : (
          <Text
            {...LINE}
            color={isWaiting(entry) ? 'textSecondary' : 'highlight'}
          >
            {status}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

const TileValue = ({ card, entry }: { card: CardRef; entry: ScanEntry }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { data: quote, isPending } = usePriceQuote(card.id, entry.scan?.slab);
  const value = getHeadlineValue(quote) ?? entry.ownValue;
  if (value) {
    return (
      <Text {...LINE} color="accent" isTabular>
        {formatMoney(value)}
      </Text>
    );
  }
  return isPending ? (
    <Skeleton width={48} />
  ) : (
    <Text {...LINE} color="textSecondary">
      {t(quote ? 'result.value.noSales' : 'batch.priceUnavailable')}
    </Text>
  );
};

const useStyles = createStyles(({ colors }) => ({
  tile: {
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.overlay,
  },
  texts: { flexShrink: 1 },
}));
