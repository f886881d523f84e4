import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type ImageURISource,
  type PressableProps,
} from 'react-native';
import type { CardRef, Sport } from '../../services/api/types';
import { spacing, useHasLargeText, type ColorName } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AttributeChips } from './AttributeChips';
import { CardImage } from './CardImage';
import { describeCard } from './describeCard';

const IMAGE_WIDTH = 46;

interface PhotoRowProps extends Omit<PressableProps, 'style' | 'children'> {
  title: string;
  subtitle: string;
  subtitleColor?: ColorName;
  sport?: Sport;
  imageSource?: ImageURISource | null;
  /** Usually the value. It moves under the text when the font is large. */
  trailing?: ReactNode;
  /** A control of its own at the row's end, outside the row's touch area. */
  action?: ReactNode;
  hasChevron?: boolean;
  children?: ReactNode;
}

export const PhotoRow = ({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  sport,
  imageSource,
  trailing,
  action,
  hasChevron = false,
  children,
  ...pressableProps
}: PhotoRowProps) => {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      <Touchable
        style={[styles.target, action ? styles.beforeAction : null]}
        {...pressableProps}
      >
        <CardImage sport={sport} source={imageSource} width={IMAGE_WIDTH} />
        <View style={styles.texts}>
          <View style={!hasLargeText && styles.columns}>
            <View style={!hasLargeText && styles.names}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="caption" color={subtitleColor}>
                {subtitle}
              </Text>
            </View>
            {trailing ? (
              <View style={!hasLargeText && styles.trailing}>{trailing}</View>
            ) : null}
          </View>
          {children}
        </View>
        {hasChevron && (
          <Icon name="chevron-right" size={20} color="textSecondary" />
        )}
      </Touchable>
      {action}
    </View>
  );
};

interface CardRowProps extends Omit<
  PhotoRowProps,
  'title' | 'subtitle' | 'sport' | 'children'
> {
  card: CardRef;
  /** Further chips. */
  chips?: ReactNode;
  /** A line under the chips, for text that is too long for `trailing`. */
  footnote?: string;
}

export const CardRow = ({
  card,
  chips,
  footnote,
  ...rowProps
}: CardRowProps) => {
  const { t } = useTranslation();
  return (
    <PhotoRow
      title={card.player}
      subtitle={describeCard(card) || t('common.unknownSet')}
      sport={card.sport}
      {...rowProps}
    >
      <AttributeChips card={card}>{chips}</AttributeChips>
      {footnote !== undefined && (
        <Text variant="small" color="textSecondary">
          {footnote}
        </Text>
      )}
    </PhotoRow>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  beforeAction: { paddingRight: 0 },
  texts: { flex: 1, gap: spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.sm },
  names: { flex: 1 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end' },
});
