import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Disclaimer } from '../../components';
import { spacing } from '../../theme';

interface ResultFooterProps {
  /** The main action. */
  children: ReactNode;
  onEditDetails(): void;
  onReject(): void;
}

export const ResultFooter = ({
  children,
  onEditDetails,
  onReject,
}: ResultFooterProps) => {
  const { t } = useTranslation();
  return (
    <>
      <Disclaimer />
      {children}
      <View style={styles.links}>
        <Button
          variant="text"
          label={t('result.editDetails')}
          onPress={onEditDetails}
          style={styles.link}
        />
        <Button
          variant="text"
          label={t('result.notMyCard')}
          onPress={onReject}
          style={styles.link}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', marginVertical: -spacing.sm },
  link: { flex: 1 },
});
