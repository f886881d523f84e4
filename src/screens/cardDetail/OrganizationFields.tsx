import { useMemo, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FilterChip,
  FilterChipRow,
  FolderSheet,
  FormTextField,
  Row,
  RowGroup,
} from '../../components';
import { groupItems } from '../../portfolio/listing';
import { useHeldItems } from '../../stores/portfolioHooks';
import { splitTags, type ItemFormInput, type ItemFormOutput } from './itemForm';

const MAX_SUGGESTION_COUNT = 12;

export const OrganizationFields = ({
  control,
}: {
  control: Control<ItemFormInput, unknown, ItemFormOutput>;
}) => {
  const { t } = useTranslation();
  const items = useHeldItems();
  const [isPickingFolder, setIsPickingFolder] = useState(false);
  const { field: folderField } = useController({ control, name: 'folder' });
  const { field: tagsField } = useController({ control, name: 'tags' });
  const tagsByUse = useMemo(
    () =>
      groupItems(items, ({ tags }) => tags)
        .sort(([, first], [, second]) => second.length - first.length)
        .map(([tag]) => tag),
    [items],
  );
  const enteredTags = splitTags(tagsField.value);
  const suggestions = tagsByUse
    .filter(tag => !enteredTags.includes(tag))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <>
      <RowGroup>
        <Row
          icon="folder-outline"
          label={t('vault.fields.folder')}
          value={folderField.value ?? t('vault.folders.none')}
          onPress={() => setIsPickingFolder(true)}
        />
      </RowGroup>
      <FolderSheet
        isVisible={isPickingFolder}
        value={folderField.value}
        onSelect={folderField.onChange}
        onClose={() => setIsPickingFolder(false)}
      />
      <FormTextField
        control={control}
        name="tags"
        label={t('vault.fields.tags')}
        placeholder={t('vault.form.tagsPlaceholder')}
      />
      {suggestions.length > 0 && (
        <FilterChipRow>
          {suggestions.map(tag => (
            <FilterChip
              key={tag}
              icon="plus"
              label={tag}
              onPress={() =>
                tagsField.onChange([...enteredTags, tag].join(', '))
              }
            />
          ))}
        </FilterChipRow>
      )}
    </>
  );
};
