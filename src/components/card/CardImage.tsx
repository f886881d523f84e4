import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type ImageURISource } from 'react-native';
import type { Sport } from '../../services/api/types';
import { CARD_ASPECT_RATIO, createStyles, radius, shadows } from '../../theme';
import { CardBack } from './CardBack';

const LARGE_WIDTH = 90;

interface CardImageProps {
  width: number;
  sport?: Sport;
  source?: ImageURISource | null;
  /** Crops the photo to the box, for one that still shows the table around the card. */
  isCropped?: boolean;
}

/** The whole photo in a 5:7 box. In a large box, a blurred copy fills the rest. */
export const CardImage = ({
  width,
  sport = 'other',
  source,
  isCropped = false,
}: CardImageProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  const size = { width, height: width / CARD_ASPECT_RATIO };
  const isLarge = width >= LARGE_WIDTH;
  return (
    <View style={[styles.box, size, isLarge && styles.large]}>
      {source && source.uri !== failedUri ? (
        <>
          {isLarge && !isCropped && (
            <Image
              aria-hidden
              source={source}
              blurRadius={12}
              resizeMethod="resize"
              style={[StyleSheet.absoluteFill, size]}
            />
          )}
          <Image
            source={source}
            aria-label={isLarge ? t('common.cardPhoto') : undefined}
            resizeMode={isCropped ? 'cover' : 'contain'}
            resizeMethod="resize"
            onError={() => setFailedUri(source.uri)}
            style={size}
          />
          {!isLarge && (
            <View style={[StyleSheet.absoluteFill, styles.outline]} />
          )}
        </>
      ) : (
        <CardBack sport={sport} width={width} />
      )}
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  box: {
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.border,
  },
  // A white card border would vanish on a white surface.
  outline: {
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  large: { borderRadius: radius.md, boxShadow: shadows.raised },
}));
