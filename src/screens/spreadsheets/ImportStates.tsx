import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  CardListSkeleton,
  EmptyState,
  Skeleton,
  Surface,
  Text,
} from '../../components';
import type { ImportPreview } from '../../services/api/types';
import { useSession } from '../../stores/hooks';
import { spacing } from '../../theme';
import { FileHeading } from './FileHeading';

export const ImportIntro = ({ onChooseFile }: { onChooseFile(): void }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSession(({ token }) => token !== null);
  return (
    <EmptyState
      icon="tray-arrow-down"
      title={t('spreadsheets.import.introTitle')}
      message={t('spreadsheets.import.introMessage')}
    >
      {isSignedIn ? (
        <Button
          label={t('spreadsheets.import.chooseFile')}
          onPress={onChooseFile}
        />
      ) : (
        <Button
          label={t('spreadsheets.import.signIn')}
          onPress={() => navigation.navigate('SignIn', { reason: 'save' })}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {t('spreadsheets.import.limits')}
      </Text>
    </EmptyState>
  );
};

export const ReadingFile = ({ fileName }: { fileName: string }) => {
  const { t } = useTranslation();
  return (
    <>
      <Surface style={styles.summary}>
        <FileHeading
          name={fileName}
          caption={t('spreadsheets.import.reading')}
        />
        <Skeleton height={56} />
        <Skeleton width="70%" />
      </Surface>
      <CardListSkeleton rowCount={4} />
    </>
  );
};

interface UnreadableFileProps {
  message: string;
  onRetry?(): void;
  onChooseFile(): void;
}

export const UnreadableFile = ({
  message,
  onRetry,
  onChooseFile,
}: UnreadableFileProps) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="negative"
      title={t('spreadsheets.import.unreadable')}
      message={message}
    >
      {onRetry && (
        <Button label={t('common.actions.retry')} onPress={() => onRetry()} />
      )}
      <Button
        variant={onRetry ? 'text' : 'primary'}
        label={t('spreadsheets.import.chooseAnother')}
        onPress={onChooseFile}
      />
    </EmptyState>
  );
};

interface ImportInterruptedProps {
  cause: string;
  onResume(): void;
}

export const ImportInterrupted = ({
  cause,
  onResume,
}: ImportInterruptedProps) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="pause"
      tone="highlight"
      title={t('spreadsheets.import.interrupted')}
      message={`${cause} ${t('spreadsheets.import.interruptedMessage')}`}
    >
      <Button label={t('spreadsheets.import.resume')} onPress={onResume} />
    </EmptyState>
  );
};

export const ImportDone = ({ preview }: { preview: ImportPreview }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rejected } = preview.rowCounts;
  return (
    <EmptyState
      icon="check"
      tone="positive"
      title={t('spreadsheets.import.done', { count: preview.cardCount })}
      message={
        rejected > 0
          ? t('spreadsheets.import.leftOut', { count: rejected })
          : t('spreadsheets.import.doneMessage')
      }
    >
      <Button
        label={t('spreadsheets.import.openVault')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Vault' }, { pop: true })
        }
      />
    </EmptyState>
  );
};

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
