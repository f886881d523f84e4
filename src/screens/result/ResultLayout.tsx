import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Disclaimer, Header, Screen } from '../../components';
import { spacing, useHasLargeText } from '../../theme';

interface ResultLayoutProps {
  player: string;
  mainAction: ReactNode;
  headerAction?: ReactNode;
  onEditDetails(): void;
  onReject(): void;
  children: ReactNode;
}

/** With large text only the main action stays pinned, or the footer would fill half the screen. */
export const ResultLayout = ({
  player,
  mainAction,
  headerAction,
  onEditDetails,
  onReject,
  children,
}: ResultLayoutProps) => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const corrections = (
    <View style={!hasLargeText && styles.links}>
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
  );
  return (
    <Screen
      header={
        <Header
          title={t('result.title')}
          scrolledTitle={player}
          actions={headerAction}
        />
      }
      footer={
        hasLargeText ? (
          mainAction
        ) : (
          <>
            <Disclaimer />
            {mainAction}
            {corrections}
          </>
        )
      }
    >
      {children}
      {hasLargeText && (
        <>
          {corrections}
          <Disclaimer />
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', marginVertical: -spacing.sm },
  link: { flexGrow: 1, flexShrink: 1 },
});
