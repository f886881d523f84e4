import { useTranslation } from 'react-i18next';
import type { Sport } from '../../services/api/types';
import { FilterChip } from '../FilterChip';
import { SPORT_ICONS, SPORTS } from './sports';

interface SportFilterChipsProps {
  value: Sport | null;
  onChange(sport: Sport): void;
}

/** One chip per sport, for a `FilterChipRow`. */
export const SportFilterChips = ({
  value,
  onChange,
}: SportFilterChipsProps) => {
  const { t } = useTranslation();
  return SPORTS.map(sport => (
    <FilterChip
      key={sport}
      icon={SPORT_ICONS[sport]}
      label={t(`common.sports.${sport}`)}
      isSelected={sport === value}
      onPress={() => onChange(sport)}
    />
  ));
};
