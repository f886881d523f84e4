import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, EmptyState } from '../../components';

export type CameraProblem = 'undetermined' | 'denied' | 'failed';

interface CameraUnavailableProps {
  problem: CameraProblem;
  onResolve(): void;
  onPickPhoto(): void;
}

export const CameraUnavailable = ({
  problem,
  onResolve,
  onPickPhoto,
}: CameraUnavailableProps) => {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={
          problem === 'undetermined' ? 'camera-outline' : 'camera-off-outline'
        }
        tone={problem === 'failed' ? 'negative' : 'accent'}
        title={t(`scan.camera.${problem}.title`)}
        message={t(`scan.camera.${problem}.message`)}
      >
        <Button
          label={t(`scan.camera.${problem}.action`)}
          onPress={onResolve}
        />
        <Button
          variant="secondary"
          icon="image-outline"
          label={t('scan.gallery')}
          onPress={onPickPhoto}
        />
      </EmptyState>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
