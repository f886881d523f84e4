import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  OptionSheet,
  Row,
  RowGroup,
  type IconName,
  type Option,
} from '../../components';
import type { Language } from '../../services/api/types';
import { useSettings } from '../../stores/hooks';
import { APPEARANCES, CURRENCIES, LANGUAGES } from '../../stores/settingsStore';

/** Never translated, so that a user finds their own language from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  es: 'Español',
};

interface PickerRowProps<Value> {
  icon: IconName;
  label: string;
  options: Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

const PickerRow = <Value extends string>({
  icon,
  label,
  ...listProps
}: PickerRowProps<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  const selected = listProps.options.find(
    ({ value }) => value === listProps.value,
  );
  return (
    <>
      <Row
        icon={icon}
        label={label}
        value={selected?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        {...listProps}
      />
    </>
  );
};

export const PreferenceRows = () => {
  const { t } = useTranslation();
  const { updateSettings, ...settings } = useSettings(state => state);
  return (
    <RowGroup title={t('settings.sections.preferences')}>
      <PickerRow
        icon="translate"
        label={t('settings.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        value={settings.language}
        onSelect={language => updateSettings({ language })}
      />
      <PickerRow
        icon="cash-multiple"
        label={t('settings.currency')}
        options={CURRENCIES.map(value => ({
          value,
          label: value,
          description: t(`settings.currencies.${value}`),
        }))}
        value={settings.currency}
        onSelect={currency => updateSettings({ currency })}
      />
      <PickerRow
        icon="theme-light-dark"
        label={t('settings.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearances.${value}`),
        }))}
        value={settings.appearance}
        onSelect={appearance => updateSettings({ appearance })}
      />
    </RowGroup>
  );
};
