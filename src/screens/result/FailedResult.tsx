import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useScanQueue } from '../../stores/hooks';
import type { ScanEntry } from '../../stores/scans/scanEntry';
import { PhotoNotice } from './PhotoNotice';

const PHOTO_FAULTS = {
  blurry_image: 'blur',
  no_card_found: 'card-off-outline',
  image_unreadable: 'image-broken-variant',
  image_too_large: 'image-size-select-large',
} as const;

const isPhotoFault = (code: string): code is keyof typeof PHOTO_FAULTS =>
  code in PHOTO_FAULTS;

export const FailedResult = ({ entry }: { entry: ScanEntry }) => {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Result'>['navigation']>();
  const queueScan = useScanQueue(state => state.queueScan);
  const removeEntries = useScanQueue(state => state.removeEntries);
  const code = entry.errorCode ?? entry.scan?.errorCode ?? 'no_card_found';

  const retakePhoto = () => {
    navigation.popTo('Tabs', { screen: 'Scan' });
    removeEntries([entry.id]);
  };
  const searchButton = (
    <Button
      variant="secondary"
      icon="magnify"
      label={t('result.failed.search')}
      onPress={() => navigation.navigate('FindCard', { scanId: entry.id })}
    />
  );

  if (code === 'unauthorized') {
    return (
      <PhotoNotice
        entry={entry}
        icon="account-alert-outline"
        tone="highlight"
        title={t('account.reasons.scan.title')}
        message={t('account.reasons.scan.message')}
      >
        <Button
          label={t('account.signIn')}
          onPress={() => navigation.navigate('SignIn', { reason: 'scan' })}
        />
      </PhotoNotice>
    );
  }
  if (isPhotoFault(code)) {
    return (
      <PhotoNotice
        entry={entry}
        icon={PHOTO_FAULTS[code]}
        tone="highlight"
        title={t(`result.failed.titles.${code}`)}
        message={t(`errors.${code}`)}
      >
        <Button
          icon="camera-outline"
          label={t('result.failed.retake')}
          onPress={retakePhoto}
        />
        {searchButton}
      </PhotoNotice>
    );
  }
  return (
    <PhotoNotice
      entry={entry}
      icon="alert-circle-outline"
      tone="negative"
      title={t('result.failed.title')}
      message={t('result.failed.message')}
    >
      <Button
        icon="refresh"
        label={t('common.actions.retry')}
        onPress={() => queueScan(entry.id)}
      />
      {searchButton}
    </PhotoNotice>
  );
};
