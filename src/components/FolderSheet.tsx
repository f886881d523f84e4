import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createLabelSchema, matchExistingName } from '../portfolio/itemRules';
import { useFolderNames } from '../stores/portfolioHooks';
import { FormTextField } from './form/FormTextField';
import { IconButton } from './IconButton';
import { OptionList } from './OptionSheet';
import { Sheet } from './Sheet';

interface FolderPickerProps {
  value: string | null;
  onSelect(folder: string | null): void;
}

interface FolderSheetProps extends FolderPickerProps {
  isVisible: boolean;
  onClose(): void;
}

/** Picks an existing folder, none, or a new one by name. */
export const FolderSheet = ({
  value,
  onSelect,
  ...sheetProps
}: FolderSheetProps) => {
  const { t } = useTranslation();
  const selectFolder = (folder: string | null) => {
    sheetProps.onClose();
    onSelect(folder);
  };
  return (
    <Sheet title={t('vault.folders.title')} {...sheetProps}>
      <FolderPicker value={value} onSelect={selectFolder} />
    </Sheet>
  );
};

const FolderPicker = ({ value, onSelect }: FolderPickerProps) => {
  const { t } = useTranslation();
  const names = [
    ...new Set([...useFolderNames(), ...(value === null ? [] : [value])]),
  ];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: createLabelSchema(t) })),
    defaultValues: { name: '' },
  });
  const createFolder = handleSubmit(
    ({ name }) => name !== null && onSelect(matchExistingName(name, names)),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('vault.folders.new')}
        placeholder={t('vault.folders.placeholder')}
        returnKeyType="done"
        onSubmitEditing={() => createFolder()}
        trailing={
          <IconButton
            icon="plus-circle"
            color="accent"
            label={t('vault.folders.create')}
            onPress={createFolder}
          />
        }
      />
      <OptionList
        value={value}
        onSelect={onSelect}
        options={[
          {
            value: null,
            label: t('vault.folders.none'),
            icon: 'folder-off-outline',
          },
          ...names.map(name => ({
            value: name,
            label: name,
            icon: 'folder-outline' as const,
          })),
        ]}
      />
    </>
  );
};
