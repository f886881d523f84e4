import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  createYearSchema,
  FilterChip,
  FilterChipRow,
  SearchField,
  SportFilterChips,
  Text,
  TextField,
} from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { CardRef, Sport } from '../../services/api/types';
import { spacing, useHasLargeText } from '../../theme';
import { SearchResults } from './SearchResults';

const YEAR_LENGTH = 4;
const YEAR_FIELD_WIDTH = 80;

interface CardSearchProps {
  initialText?: string;
  /** The scan that a card added by hand corrects. */
  scanId?: string;
  /** Gives each result a star for the watchlist. */
  canWatch?: boolean;
  onSelect(card: CardRef): void;
}

export const CardSearch = ({
  initialText = '',
  scanId,
  canWatch = false,
  onSelect,
}: CardSearchProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const [text, setText] = useState(initialText);
  const [yearText, setYearText] = useState('');
  const [sport, setSport] = useState<Sport | null>(null);

  const parsedYear = createYearSchema(t).safeParse(yearText);
  const yearError =
    yearText.length === YEAR_LENGTH
      ? parsedYear.error?.issues[0].message
      : undefined;
  const filters = {
    text: useDebouncedValue(text.trim()),
    sport,
    year: parsedYear.data ?? null,
  };

  const selectCard = (card: CardRef) => {
    Keyboard.dismiss();
    onSelect(card);
  };
  const addByHand = () =>
    navigation.navigate('EditDetails', {
      scanId,
      card: {
        player: text.trim(),
        year: filters.year,
        sport: sport ?? undefined,
      },
    });

  return (
    <>
      <View style={styles.filters}>
        <View style={[styles.fields, !hasLargeText && styles.sideBySide]}>
          <SearchField
            label={t('search.query')}
            value={text}
            onChangeText={setText}
            containerStyle={!hasLargeText && styles.query}
          />
          <TextField
            isLabelHidden
            label={t('search.year')}
            placeholder={t('search.year')}
            inputMode="numeric"
            maxLength={YEAR_LENGTH}
            value={yearText}
            onChangeText={setYearText}
            style={!hasLargeText && styles.year}
            containerStyle={!hasLargeText && styles.yearField}
          />
        </View>
        {yearError !== undefined && (
          <Text role="alert" variant="caption" color="negative" align="right">
            {yearError}
          </Text>
        )}
        <FilterChipRow>
          <FilterChip
            label={t('common.sports.all')}
            isSelected={sport === null}
            onPress={() => setSport(null)}
          />
          <SportFilterChips value={sport} onChange={setSport} />
        </FilterChipRow>
      </View>
      <SearchResults
        filters={filters}
        canWatch={canWatch}
        onSelect={selectCard}
        onAddByHand={addByHand}
      />
    </>
  );
};

const styles = StyleSheet.create({
  filters: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  fields: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  yearField: { width: YEAR_FIELD_WIDTH },
  query: { flex: 1 },
  year: { textAlign: 'center' },
});
