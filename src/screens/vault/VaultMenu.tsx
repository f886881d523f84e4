import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, RowGroup, Sheet } from '../../components';

const ENTRIES = [
  { route: 'Insights', icon: 'chart-timeline-variant', name: 'insights' },
  { route: 'SoldCards', icon: 'cash-check', name: 'sold' },
] as const;

export const VaultMenu = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('vault.more')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('common.tabs.vault')}
        onClose={() => setIsOpen(false)}
      >
        <RowGroup>
          {ENTRIES.map(({ route, icon, name }) => (
            <Row
              key={route}
              icon={icon}
              label={t(`vault.${name}.title`)}
              description={t(`vault.${name}.description`)}
              onPress={() => {
                setIsOpen(false);
                navigation.navigate(route);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
};
