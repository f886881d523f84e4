import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/types';
import type { Photo } from '../../services/platform';
import { useScanQueue } from '../../stores/hooks';
import { CaptureView } from './CaptureView';
import { OverlayButton, Pill } from './OverlayControls';

export const ScanBackScreen = ({
  navigation,
  route,
}: RootScreenProps<'ScanBack'>) => {
  const { t } = useTranslation();
  const addBack = useScanQueue(state => state.addBack);
  const storeBack = async (photo: Photo) => {
    await addBack(route.params.scanId, photo);
    navigation.goBack();
  };

  // No auto capture: the front is usually still in view, and a scan takes only one back.
  return (
    <CaptureView
      isAutoCapture={false}
      hint={t('scan.hints.back')}
      onPhoto={storeBack}
      topControls={
        <>
          <OverlayButton
            icon="close"
            label={t('common.actions.close')}
            onPress={navigation.goBack}
          />
          <View style={styles.title}>
            <Pill icon="rotate-3d-variant" label={t('scan.backTitle')} />
          </View>
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  title: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
});
