import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FilterChip,
  FilterChipRow,
  OptionSheet,
  SPORT_ICONS,
  type IconName,
} from '../../components';
import {
  getFolderNames,
  groupItems,
  SORT_ORDERS,
  type ItemFilter,
  type SortOrder,
} from '../../portfolio/listing';
import type { Sport } from '../../services/api/types';
import type { LocalItem } from '../../services/sync/outbox';
import { useDescribeGroup } from './useDescribeGroup';

interface GroupFilterProps<Name> {
  kind: 'sport' | 'folder' | 'tag';
  items: LocalItem[];
  value: Name | null;
  getNames(item: LocalItem): Name[];
  getLabel?(name: Name): string;
  getIcon(name: Name | null): IconName | undefined;
  onChange(name: Name | null): void;
}

/** A chip that opens the groups of one kind, each with its count and value. */
const GroupFilter = <Name extends string>({
  kind,
  items,
  value,
  getNames,
  getLabel = String,
  getIcon,
  onChange,
}: GroupFilterProps<Name>) => {
  const { t } = useTranslation();
  const describeGroup = useDescribeGroup();
  const [isOpen, setIsOpen] = useState(false);

  const createOptions = () => {
    const groups = groupItems(items, getNames);
    const hint =
      kind !== 'sport' && groups.length === 0
        ? t(`vault.filters.${kind}.hint`)
        : null;
    return [
      {
        value: null,
        label: t('vault.filters.allCards'),
        description: hint ?? describeGroup(items),
        icon: 'cards-outline' as const,
      },
      ...groups.map(([name, group]) => ({
        value: name,
        label: getLabel(name),
        description: describeGroup(group),
        icon: getIcon(name),
      })),
    ];
  };

  return (
    <>
      <FilterChip
        icon={getIcon(value)}
        label={
          value === null ? t(`vault.filters.${kind}.chip`) : getLabel(value)
        }
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          isVisible
          title={t(`vault.filters.${kind}.title`)}
          options={createOptions()}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

interface VaultFiltersProps {
  items: LocalItem[];
  filter: ItemFilter;
  sortOrder: SortOrder;
  onFilterChange(filter: ItemFilter): void;
  onSortOrderChange(order: SortOrder): void;
}

export const VaultFilters = ({
  items,
  filter,
  sortOrder,
  onFilterChange,
  onSortOrderChange,
}: VaultFiltersProps) => {
  const { t } = useTranslation();
  const [isSortOpen, setIsSortOpen] = useState(false);
  return (
    <FilterChipRow>
      <FilterChip
        icon="sort"
        label={t(`vault.sort.${sortOrder}`)}
        onPress={() => setIsSortOpen(true)}
      />
      <OptionSheet
        isVisible={isSortOpen}
        title={t('vault.sort.title')}
        options={SORT_ORDERS.map(value => ({
          value,
          label: t(`vault.sort.${value}`),
        }))}
        value={sortOrder}
        onSelect={onSortOrderChange}
        onClose={() => setIsSortOpen(false)}
      />
      <GroupFilter<Sport>
        kind="sport"
        items={items}
        value={filter.sport}
        getNames={({ card }) => [card.sport]}
        getLabel={sport => t(`common.sports.${sport}`)}
        getIcon={sport => (sport ? SPORT_ICONS[sport] : undefined)}
        onChange={sport => onFilterChange({ ...filter, sport })}
      />
      <GroupFilter
        kind="folder"
        items={items}
        value={filter.folder}
        getNames={getFolderNames}
        getIcon={() => 'folder-outline'}
        onChange={folder => onFilterChange({ ...filter, folder })}
      />
      <GroupFilter
        kind="tag"
        items={items}
        value={filter.tag}
        getNames={({ tags }) => tags}
        getIcon={() => 'tag-outline'}
        onChange={tag => onFilterChange({ ...filter, tag })}
      />
    </FilterChipRow>
  );
};
