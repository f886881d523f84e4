import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { buildSoldListingsUrl } from '../../pricing/soldListings';
import type { CardRef, GradedCondition, Money } from '../../services/api/types';
import { useSettings } from '../../stores/hooks';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { showToast } from '../Toast';
import { AmountSheet } from './AmountSheet';
import { ValueHeading } from './ValueHeading';

export interface NoSalesNoticeProps {
  card: CardRef;
  slab?: GradedCondition | null;
  ownValue: Money | null;
  onOwnValueChange(value: Money | null): Promise<void> | void;
}

export const SoldListingsButton = ({
  card,
  slab,
}: Pick<NoSalesNoticeProps, 'card' | 'slab'>) => {
  const { t } = useTranslation();
  const openListings = () =>
    Linking.openURL(buildSoldListingsUrl(card, slab)).catch(() =>
      showToast(t('result.value.browserFailed'), 'error'),
    );
  return (
    <Button
      variant="text"
      icon="open-in-new"
      label={t('result.value.soldListings')}
      onPress={openListings}
    />
  );
};

/** Stands in for the value of a card without sales, and lets the user give one. */
export const NoSalesNotice = ({
  card,
  slab,
  ownValue,
  onOwnValueChange,
}: NoSalesNoticeProps) => {
  const { t } = useTranslation();
  const currency = useSettings(settings => settings.currency);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View style={styles.container}>
      {ownValue ? (
        <ValueHeading
          caption={t('result.value.ownValueTitle')}
          value={ownValue}
        />
      ) : (
        <>
          <Text variant="heading">{t('result.value.noSales')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('result.value.noSalesMessage')}
          </Text>
        </>
      )}
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t(
          ownValue ? 'result.value.changeOwnValue' : 'result.value.setOwnValue',
        )}
        onPress={() => setIsEditing(true)}
        style={styles.button}
      />
      <SoldListingsButton card={card} slab={slab} />
      <AmountSheet
        isVisible={isEditing}
        title={t('result.value.setOwnValue')}
        label={t('result.value.ownValueLabel')}
        hint={t('result.value.ownValueHint')}
        amount={ownValue?.amount ?? null}
        currency={ownValue?.currency ?? currency}
        onSave={onOwnValueChange}
        onClose={() => setIsEditing(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginBottom: -spacing.sm },
  button: { marginTop: spacing.sm },
});
