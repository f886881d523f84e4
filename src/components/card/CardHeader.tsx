import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ImageURISource } from 'react-native';
import type { CardRef, Sport } from '../../services/api/types';
import { spacing, useHasLargeText } from '../../theme';
import { Text } from '../Text';
import { AttributeChips } from './AttributeChips';
import { CardImage } from './CardImage';
import { describeCard } from './describeCard';

const IMAGE_WIDTH = 118;

interface PhotoHeaderProps {
  sport?: Sport;
  imageSource?: ImageURISource | null;
  children: ReactNode;
}

/** A large card image with text beside it. */
export const PhotoHeader = ({
  sport,
  imageSource,
  children,
}: PhotoHeaderProps) => (
  <View style={[styles.header, !useHasLargeText() && styles.sideBySide]}>
    <CardImage sport={sport} source={imageSource} width={IMAGE_WIDTH} />
    <View style={styles.texts}>{children}</View>
  </View>
);

interface CardHeaderProps {
  card: CardRef;
  imageSource?: ImageURISource | null;
  /** Further chips. */
  children?: ReactNode;
}

export const CardHeader = ({
  card,
  imageSource,
  children,
}: CardHeaderProps) => {
  const { t } = useTranslation();
  return (
    <PhotoHeader sport={card.sport} imageSource={imageSource}>
      <View>
        <Text role="heading" variant="heading">
          {card.player}
        </Text>
        <Text variant="caption" color="textSecondary">
          {[card.team, t(`common.sports.${card.sport}`)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <Text variant="bodyStrong">
        {describeCard(card) || t('common.unknownSet')}
      </Text>
      <AttributeChips card={card}>{children}</AttributeChips>
    </PhotoHeader>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.lg, marginBottom: spacing.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
});
