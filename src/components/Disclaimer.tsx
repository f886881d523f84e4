import { useTranslation } from 'react-i18next';
import { Text } from './Text';

export const Disclaimer = () => {
  const { t } = useTranslation();
  return (
    <Text variant="small" color="textSecondary" align="center">
      {t('common.disclaimer')}
    </Text>
  );
};
